import {buildPayment} from '~tests/support/factories';

import {createEntryIndex, searchEntries} from './entrySearch';

const ROWS = [
  {entry: buildPayment({id: 'advance', amount: 5_750_50, note: 'عربون'})},
  {entry: buildPayment({id: 'other', amount: 12_00})},
];

const searchIds = query =>
  searchEntries(
    createEntryIndex(ROWS, entry => [entry.note]),
    query,
    'SAR',
  ).map(({entry}) => entry.id);

test.each(['عربون 5.750,50', 'عربون -5750', '٥٧٥٠٫'])('%j finds the payment of 5,750.50', query => {
  expect(searchIds(query)).toEqual(['advance']);
});

test.each(['٬', '٥٫٧'])('%j finds nothing', query => {
  expect(searchIds(query)).toEqual([]);
});
