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

export const mapValues = (map, transform) => {
  const mappedValues = new Map();
  map.forEach((value, key) => mappedValues.set(key, transform(value, key)));
  return mappedValues;
};

export const sumField = (items, field) => items.reduce((total, item) => total + item[field], 0);

export const addToTotal = (totals, key, amount) => totals.set(key, (totals.get(key) ?? 0) + amount);

/** Compares by code unit, which orders dates and normalized Arabic text. */
export const compareText = (first, second) => {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
};

/** Entries of one day keep their stored order, which is the order of creation. */
export const sortOldestFirst = entries =>
  [...entries].sort((first, second) => compareText(first.date, second.date));

export const sortNewestFirst = entries => sortOldestFirst(entries).reverse();
