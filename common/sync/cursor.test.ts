import { formatCursor, getCursorVersion } from './cursor';

const counter = { epoch: '5f0c7d52-6c1e-4f4b-9d53-0c5a4f1f7a10', version: 10 };

it('compares versions as numbers', () => {
  expect(getCursorVersion(formatCursor({ ...counter, version: 9 }), counter)).toBe(9);
});

it('refuses a cursor that is ahead of the counter', () => {
  expect(getCursorVersion(formatCursor({ ...counter, version: 11 }), counter)).toBeUndefined();
});
