/** Joins the non-empty parts of a subtitle: "R-410A · Cooling · TXV". */
export function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
