/** Returns a sorted copy. Keys compare by code unit, which is far faster on Hermes than `localeCompare`. */
export function sortByKey<Row>(
  rows: readonly Row[],
  getKey: (row: Row) => string | number,
  direction: 'ascending' | 'descending' = 'ascending',
): Row[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return rows
    .map((row) => ({ row, key: getKey(row) }))
    .sort((left, right) => (left.key === right.key ? 0 : left.key < right.key ? -sign : sign))
    .map(({ row }) => row);
}

export function groupByKey<Row, Key>(rows: readonly Row[], getKey: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const key = getKey(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

/** Returns the fields of `edited` that differ from `original`, which is the body of a patch. */
export function pickChangedFields<Fields extends object>(original: object, edited: Fields): Partial<Fields> {
  const originalFields: Record<string, unknown> = { ...original };
  const changes = Object.entries(edited).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(originalFields[key]),
  );
  return Object.fromEntries(changes) as Partial<Fields>;
}
