/** True when `text` contains `query`, ignoring letter case. */
export function matchesSearch(text: string, query: string): boolean {
  return text.toLowerCase().includes(query.trim().toLowerCase());
}
