/** Joins the parts that are present with a middle dot. */
export function joinLabels(parts: readonly (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
