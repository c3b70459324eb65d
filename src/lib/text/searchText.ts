/** SQLite folds only ASCII, so text is folded here: case, ß, accents and a keyboard's curly quotes. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase()
    .replace(/[\u0300-\u036f]|\ufe0f/g, '')
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]/g, '"');
}

export function searchWords(query: string): string[] {
  return foldForSearch(query)
    .split(/[\s\0\u200b]+/)
    .filter(Boolean);
}
