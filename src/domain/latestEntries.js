import {sortNewestFirst, sortOldestFirst} from './collections';

/** The newest `count` entries up to `today`, in one pass. The last stored of a day comes first. */
const listNewestEntries = (entries, today, count) => {
  let newestEntries = [];
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const entry = entries[index];
    const minDate = newestEntries.length < count ? '' : newestEntries[0].date;
    if (entry.date > minDate && entry.date <= today) {
      newestEntries = sortOldestFirst([entry, ...newestEntries]).slice(-count);
    }
  }
  return sortNewestFirst(newestEntries);
};

/** At most `count` entries: the newest up to `today`, then, if there is room, the nearest after. */
export const listLatestEntries = (entries, today, count) => {
  const newestEntries = listNewestEntries(entries, today, count);
  if (newestEntries.length === count) {
    return newestEntries;
  }
  const futureEntries = sortOldestFirst(entries.filter(entry => entry.date > today));
  return [...newestEntries, ...futureEntries].slice(0, count);
};
