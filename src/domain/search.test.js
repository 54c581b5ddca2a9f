import {createSearchIndex, matchesQuery, searchItems} from './search';

test.each([
  ['أَحْمـد', 'احمد'],
  ['إشبيلية', 'اشبيليه'],
  ['مزرعة الوادي', 'مزرعه'],
  ['مصطفى', 'مصطفي'],
  ['فيلا 12', '١٢'],
  ['Al Noor Tower', 'noor'],
  ['فيلا حي الياسمين', 'الياسمين فيلا'],
  ['فيلا (أ)', '(أ'],
  ['آمنة', 'امنه'],
  ['مؤسسة', 'موسسة'],
  ['عبدالله', 'عبد الله'],
  ['مكتب', 'مکتب'],
  ['فيلا', 'ﻓﻴﻼ'],
  ['فيلا', ' \u200f '],
])('matchesQuery finds %j with %j', (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

test.each([
  ['فيلا حي الياسمين', 'النرجس'],
  ['فيلا حي الياسمين', 'فيلا النرجس'],
  ['فيلا', '.*'],
])('matchesQuery does not find %j with %j', (text, query) => {
  expect(matchesQuery(text, query)).toBe(false);
});

test.each(['0501234567', '٠٥٠١٢٣', '+966501234567', '00966 50', '123 4567'])(
  'searchItems finds a phone number typed as %j',
  query => {
    const clients = [
      {name: 'نورة', phone: '+966 50 123 4567'},
      {name: 'هند', phone: null},
    ];

    const searchIndex = createSearchIndex(clients, client => client.name);

    expect(searchItems(searchIndex, query)).toEqual([clients[0]]);
  },
);
