/** The preview's entry points, shown beside the phone frame and printed by the dev server. */
export const SCENARIO_LINKS = [
  {path: '/', description: 'Starts at Setup and keeps its data across reloads'},
  {path: '/?scenario=sample', description: 'A year in a Riyadh office, no PIN'},
  {path: '/?scenario=locked', description: 'The sample behind the PIN in dev/testPin.mjs'},
  {path: '/?scenario=empty', description: 'Set up, with no records'},
  {path: '/?scenario=large', description: '5,000 entries'},
  {path: '/?scenario=large-locked', description: '5,000 entries behind the PIN'},
  {path: '/?scenario=huge', description: '50,000 entries'},
  {path: '/?scenario=huge-locked', description: '50,000 entries behind the PIN'},
  {path: '/?scenario=extreme', description: 'Longest names and largest amounts'},
  {path: '/?scenario=backup-due', description: 'The backup reminder'},
  {path: '/?scenario=storage-full', description: 'Every save fails'},
  {path: '/?scenario=corrupt', description: 'Recovers from the previous file'},
  {path: '/?scenario=unreadable', description: 'No file can be read'},
  {path: '/?scenario=newer', description: 'Data from a newer version'},
  {path: '/?scenario=lost', description: 'Set up before, but no ledger file'},
  {path: '/?scenario=crash', description: 'An unexpected error'},
];
