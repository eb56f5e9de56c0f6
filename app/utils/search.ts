// Whitespace, hyphens and the dashes that a phone keyboard substitutes for them, and "#".
const IGNORED_CHARACTERS = /[\s#\-\u2010-\u2015]/g;

export function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(IGNORED_CHARACTERS, '');
}

/** Ignores case, spaces and hyphens, so "a 12" matches "A-12". A blank `query` matches any text. */
export function matchesSearch(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
