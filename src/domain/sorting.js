/** "default" keeps a list's own order; the other keys are fields of `Totals`. */
export const SORT_KEYS = ['default', 'remaining', 'overdue'];

/** The largest total first. Items with equal totals keep their order. */
export const sortByTotal = (items, sortKey, getTotals) =>
  sortKey === 'default'
    ? items
    : [...items].sort((first, second) => getTotals(second)[sortKey] - getTotals(first)[sortKey]);
