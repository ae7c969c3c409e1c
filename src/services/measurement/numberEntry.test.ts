import { applyEntryKey, parseEntry } from './numberEntry';

const typeKeys = (...keys) => keys.reduce(applyEntryKey, '');

it('adds a zero before a leading decimal separator', () => {
  expect(typeKeys('decimal', '5')).toBe('0.5');
});

it('ignores a second decimal separator', () => {
  expect(typeKeys('1', 'decimal', '5', 'decimal')).toBe('1.5');
});

it('drops a leading zero', () => {
  expect(typeKeys('0', '7')).toBe('7');
});

it('gives the same value whether the sign comes before or after the digits', () => {
  expect(typeKeys('1', '2', 'sign')).toBe(typeKeys('sign', '1', '2'));
});

it('has no value for a sign without digits', () => {
  expect(parseEntry(typeKeys('sign'))).toBeNull();
});
