import { z } from 'zod';

/** An enum whose description lists the meaning of each code, for readers of the OpenAPI document. */
export function createCodeSchema<TCode extends string>(
  summary: string,
  descriptions: Record<TCode, string>,
): z.ZodEnum<{ [Code in TCode]: Code }> {
  const codes = Object.keys(descriptions) as TCode[];
  const listItems = codes.map((code) => `- \`${code}\`: ${descriptions[code]}`);
  return z.enum(codes).describe([summary, '', ...listItems].join('\n'));
}
