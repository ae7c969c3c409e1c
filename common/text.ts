import { z } from 'zod';

/** Control characters other than tab and line feed, and unpaired surrogates. PostgreSQL refuses some of both. */
const UNSTORABLE_CHARACTERS = /(?![\t\n])\p{Cc}|\p{Cs}/gu;

export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Removes case and diacritics, so that the query "cafe" matches "Café". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Schema for free text. Parsing sanitizes the value before it checks the length. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(sanitizeText).max(maxLength);
}

export const MAX_NAME_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 300;
export const MAX_NOTES_LENGTH = 4000;
