import { buildShareFrame } from '../../tests/support/buildShareFrame';
import { createUnitFormatter } from '../units/formatter';
import { DEFAULT_UNITS } from '../units/units';
import { createSectionViews } from './frameView';

const formatter = createUnitFormatter(DEFAULT_UNITS.metric);

it.each([
  [{ status: 'manual', ageMinutes: 12 }, 'Manual · 12 min ago'],
  [{ status: 'streaming', validated: true }, 'Probe · validated'],
  [{ status: 'held', ageMinutes: 2 }, 'Held · not validated · 2 min ago'],
  [{ status: 'stale', validated: true }, 'Stale'],
])('describes the source of %j as "%s"', (sample, expectedText) => {
  const [section] = createSectionViews(buildShareFrame(sample), formatter);

  expect(section.tiles[0].sourceText).toBe(expectedText);
});

it('gives several coils a numbered section each, and the air one section', () => {
  const coils = [1, 3].map((coilIndex) => ({ coilIndex, signals: null, slots: [] }));

  const sections = createSectionViews({ ...buildShareFrame(), coils }, formatter);

  expect(sections.map(({ title }) => title)).toEqual(['Coil 1', 'Coil 3', 'Air']);
});
