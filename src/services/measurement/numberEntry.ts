const MAX_DIGIT_COUNT = 7;

export type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type EntryKey = DigitKey | 'decimal' | 'sign' | 'backspace';

/** Returns the entry text after one key press. The text uses "-" and "." in every locale. */
export function applyEntryKey(text: string, key: EntryKey): string {
  const digitCount = text.replace(/\D/g, '').length;
  switch (key) {
    case 'backspace':
      return text.slice(0, -1);
    case 'sign':
      return text.startsWith('-') ? text.slice(1) : `-${text}`;
    case 'decimal':
      if (text.includes('.')) {
        return text;
      }
      return digitCount === 0 ? `${text}0.` : `${text}.`;
    default:
      return digitCount < MAX_DIGIT_COUNT ? `${text.replace(/^(-?)0$/, '$1')}${key}` : text;
  }
}

/** Returns null when `text` has no digit. */
export function parseEntry(text: string): number | null {
  return /\d/.test(text) ? Number(text) : null;
}
