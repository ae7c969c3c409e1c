import { z } from 'zod';

/** A code that a user types or pastes. Parsing removes separators and converts full-width characters. */
export const typedCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''));
