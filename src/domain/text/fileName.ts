const MAX_PART_LENGTH = 40;
const MAX_STEM_LENGTH = 200;
const FALLBACK_STEM = 'paintball';

/** Latin letters that Unicode decomposition does not reduce to ASCII. */
const TRANSLITERATIONS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

function truncateSlug(slug: string, maxLength: number): string {
  return slug.slice(0, maxLength).replace(/-$/, '');
}

function createSlug(text: string): string {
  const letters = Array.from(
    text.normalize('NFKD').toLowerCase(),
    letter => TRANSLITERATIONS[letter] ?? letter,
  );
  const words = letters
    .join('')
    .replace(/[\u0300-\u036f'’]/g, '')
    .match(/[a-z0-9]+/g);
  return truncateSlug(words?.join('-') ?? '', MAX_PART_LENGTH);
}

/**
 * Joins `parts`, which may be any text, into a name of lowercase ASCII letters, digits and hyphens. It is valid
 * on every file system and needs no escaping in a file:// URL. Each part is truncated separately, so a trailing
 * date or page number follows a long name intact.
 */
export function createFileName(parts: readonly string[], extension: 'json' | 'png'): string {
  const stem = truncateSlug(parts.map(createSlug).filter(Boolean).join('-'), MAX_STEM_LENGTH);
  return `${stem || FALLBACK_STEM}.${extension}`;
}
