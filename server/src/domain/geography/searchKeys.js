/** Removes case, Latin accents, spaces and punctuation, so "Beit Bridge" and "Beitbridge" have one key. */
export function toSearchKey(name) {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');
}
