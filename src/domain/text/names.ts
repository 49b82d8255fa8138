/** Limits typed names only. An imported name can be longer. */
export const MAX_NAME_LENGTH = 40;

/** Returns the key under which names match: letter case, spacing and Unicode composition are ignored. */
export function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase();
}
