import {sortNewestFirst, sortOldestFirst} from './collections';

/** At most `count` entries: the newest up to `today`, then the nearest after it. */
export const listLatestEntries = (entries, today, count) => {
  const pastEntries = sortNewestFirst(entries.filter(entry => entry.date <= today));
  const futureEntries = sortOldestFirst(entries.filter(entry => entry.date > today));
  return pastEntries.concat(futureEntries).slice(0, count);
};
