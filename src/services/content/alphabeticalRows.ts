export interface HeaderRow {
  kind: 'header';
  title: string;
}

/** Maps `items`, which must be sorted by `sortKey`, to rows with a header before each initial. */
export function buildAlphabeticalRows<Item extends { sortKey: string }, Row>(
  items: readonly Item[],
  toRow: (item: Item) => Row,
): (HeaderRow | Row)[] {
  return items.flatMap((item, index): (HeaderRow | Row)[] => {
    const initial = item.sortKey[0];
    return initial === items[index - 1]?.sortKey[0]
      ? [toRow(item)]
      : [{ kind: 'header', title: initial.toUpperCase() }, toRow(item)];
  });
}
