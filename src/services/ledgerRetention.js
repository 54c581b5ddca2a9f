const MINUTE_MS = 60_000;

/**
 * A rule groups consecutive saves that share a key, and keeps the last save of its newest groups.
 * Groups are counted and never expire, so a clock that jumps cannot delete the history.
 *
 * A power cut can empty the files of the last minute. The third newest minute ends before those,
 * and the fourth allows for a reboot. Minutes are counted on both clocks (see `readClock`).
 */
const RETENTION_RULES = [
  {getKey: ({sequence}) => sequence, groupCount: 3},
  {getKey: ({wallMs}) => Math.floor(wallMs / MINUTE_MS), groupCount: 4},
  {getKey: ({uptimeMs}) => Math.floor(uptimeMs / MINUTE_MS), groupCount: 4},
  {getKey: ({wallMs}) => new Date(wallMs).toDateString(), groupCount: 8},
  {getKey: ({importCount}) => importCount, groupCount: 6},
  {getKey: ({schemaVersion}) => schemaVersion, groupCount: Infinity},
];

const listRetainedRevisions = (revisions, {getKey, groupCount}) => {
  const keys = revisions.map(getKey);
  return revisions.filter((_, index) => keys[index] !== keys[index - 1]).slice(0, groupCount);
};

/** The copies that no rule keeps. `copies` are ordered newest first. */
export const listExpiredCopies = (liveRevision, copies) => {
  const retainedRevisions = RETENTION_RULES.flatMap(rule =>
    listRetainedRevisions([liveRevision, ...copies], rule),
  );
  return copies.filter(copy => !retainedRevisions.includes(copy));
};
