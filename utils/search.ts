import { normalizeDigits } from './numbers';

const PHONE_QUERY = /^[\d\s+()-]+$/;

/** Folds case, Latin accents and apostrophes. The combining marks of Indic scripts are letters, so they stay. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();
}

/** Returns a test for normalized text: it must hold every word of `query`, or its digits if it is a phone number. */
export function buildMatcher(query: string): (searchText: string) => boolean {
  const normalized = normalizeSearchText(query).trim();
  if (PHONE_QUERY.test(normalized)) {
    const digits = normalized.replace(/\D/g, '');
    // A leading zero is either the trunk prefix, which E.164 omits, or a digit inside the number.
    const withCountryCode = `+91${digits.replace(/^0/, '')}`;
    return (searchText) => searchText.includes(digits) || searchText.includes(withCountryCode);
  }
  const words = normalized.split(/\s+/);
  return (searchText) => words.every((word) => searchText.includes(word));
}

/** Filters a short list. A long one keeps its normalized text in a selector and uses `buildMatcher`. */
export function filterByQuery<Row>(rows: readonly Row[], query: string, getText: (row: Row) => string): Row[] {
  const isMatch = buildMatcher(query);
  return rows.filter((row) => isMatch(normalizeSearchText(getText(row))));
}

/** Returns another row whose name equals the candidate's, ignoring case, accents and whitespace. */
export function findDuplicateName<Row extends { id: string; name: string }>(
  rows: readonly Row[],
  candidate: { id: string; name: string },
): Row | undefined {
  const normalizeName = (name: string) => normalizeSearchText(name).replace(/\s/g, '');
  const candidateName = normalizeName(candidate.name);
  return rows.find((row) => row.id !== candidate.id && normalizeName(row.name) === candidateName);
}
