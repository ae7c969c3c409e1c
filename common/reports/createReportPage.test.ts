import { buildUniformContent } from '../../tests/support/buildReport';
import { renderPage } from '../html/renderPage';
import { createReportPage } from './createReportPage';

function renderReport(text: string) {
  const snapshot = { content: buildUniformContent(text), branding: { name: text, logoUrl: text } };
  return renderPage(createReportPage(snapshot, [{ imageUrl: text, fullSizeUrl: text }]));
}

it('keeps markup in every field as text', () => {
  const expectedPage = renderReport('PLAIN').replaceAll('PLAIN', '&quot;&gt;&lt;script&gt;');

  expect(renderReport('"><script>')).toBe(expectedPage);
});

it('has no branding, message or photo section in a report without them', () => {
  const content = buildUniformContent();
  const headings = { ...content.headings, message: 'Optional', photos: 'Optional' };

  const { body } = createReportPage({ content: { ...content, headings, message: '' }, branding: null }, []);

  expect(body.markup).not.toMatch(/Optional|<img|class="brand"/);
});
