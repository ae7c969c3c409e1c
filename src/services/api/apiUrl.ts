import { z } from 'zod';

const apiUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

/** Validates the value of EXPO_PUBLIC_API_URL and removes its trailing slashes. */
export function parseApiUrl(value: unknown): string {
  const { data: apiUrl } = apiUrlSchema.safeParse(value);
  if (apiUrl === undefined) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, received ${String(value)}`);
  }
  return apiUrl;
}
