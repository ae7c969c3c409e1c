import type { z } from 'zod';

const MAX_ISSUE_COUNT = 5;

/** One line that names each invalid field, such as "name: Too small: expected string to have >=1 characters". */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
