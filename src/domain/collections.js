export const indexById = records => {
  const recordsById = new Map();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
};

export const groupBy = (items, getKey) => {
  const groups = new Map();
  items.forEach(item => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
};

export const sumField = (items, field) => items.reduce((total, item) => total + item[field], 0);

export const addToTotal = (totals, key, amount) => totals.set(key, (totals.get(key) ?? 0) + amount);

/** Stable, and linear in the item count: only the distinct keys are compared, by code unit. */
export const sortByKey = (items, getKey) => {
  const groups = groupBy(items, getKey);
  return [...groups.keys()].sort().flatMap(key => groups.get(key));
};

/** Entries of one day keep their stored order, which is the order of creation. */
export const sortOldestFirst = entries => sortByKey(entries, entry => entry.date);

export const sortNewestFirst = entries => sortOldestFirst(entries).reverse();

/** Equals `sortNewestFirst(entries).slice(0, count)`, without sorting every entry. */
export const findLatestEntries = (entries, count) => {
  const latestEntries = [];
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index];
    if (latestEntries.length < count || entry.date > latestEntries[count - 1].date) {
      const newerCount = latestEntries.filter(latest => latest.date >= entry.date).length;
      latestEntries.splice(newerCount, 0, entry);
      latestEntries.splice(count);
    }
  }
  return latestEntries;
};
