import { SHARE_CODE_ALPHABET, shareCodeSchema } from './shares';

it.each(['k7m4xq', ' K7M 4XQ ', 'K7M-4XQ', 'K7M\u00a04XQ', 'Ｋ７Ｍ４ＸＱ'])(
  'reads the code "%s" as K7M4XQ',
  (typedCode) => {
    expect(shareCodeSchema.parse(typedCode)).toBe('K7M4XQ');
  },
);

it.each(['', 'K7M4X', 'K7M4XQQ', 'K7M4XO'])('refuses the code "%s"', (typedCode) => {
  expect(shareCodeSchema.safeParse(typedCode).success).toBe(false);
});

it.each(['0O', '1IL', '2Z', '5S', '8B', 'UV'])('uses at most one of the confusable symbols %s', (symbols) => {
  expect([...symbols].filter((symbol) => SHARE_CODE_ALPHABET.includes(symbol)).length).toBeLessThan(2);
});
