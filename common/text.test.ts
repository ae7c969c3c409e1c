import { createTextSchema, normalizeSearchText, sanitizeText } from './text';

describe('sanitizeText', () => {
  it('removes a NUL character', () => {
    expect(sanitizeText('1.05\u0000')).toBe('1.05');
  });

  it('removes the unpaired surrogate of a truncated emoji', () => {
    expect(sanitizeText('Roof 🔥'.slice(0, -1))).toBe('Roof');
  });

  it('keeps accents, emoji, quotes and line breaks', () => {
    expect(sanitizeText('Café "Zoë" 👩‍🔧\n100%')).toBe('Café "Zoë" 👩‍🔧\n100%');
  });
});

it('normalizes case and diacritics for search', () => {
  expect(normalizeSearchText('CAFÉ Zoë')).toBe('cafe zoe');
});

it('refuses required text that holds only spaces', () => {
  expect(createTextSchema(10).min(1).safeParse('   ').success).toBe(false);
});
