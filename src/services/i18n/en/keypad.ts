export const keypad = {
  backspace: 'Delete digit',
  sign: 'Change sign',
  decimal: 'Decimal point',
  next: 'Next',
  outOfRange: 'Out of range. Allowed: {{range}}.',
} as const;
