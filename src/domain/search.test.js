import {createSearchIndex, searchItems} from './search';

const searchText = (text, query) => searchItems(createSearchIndex([text], String), query);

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
  ['الشؤون', 'الشئون'],
  ['الشئون', 'الشؤون'],
  ['الشئون', 'الشئ'],
  ['عبد الرءوف', 'عبدالرؤوف'],
  ['أبوبكر', 'ابو بكر'],
  ['ابو بكر', 'أبوبكر'],
  ['صلاح الدين', 'صلاحالدين'],
  ['نورة +966501234567', '050 123 4567'],
  ['نورة 050 123 4567', '+966501234567'],
  ['مكتب', 'مکتب'],
  ['علي', 'علی'],
  ['ٱلنور', 'النور'],
  ['فيلا', 'ﻓﻴﻼ'],
  ['فيلا', ' \u200f '],
])('searchItems finds %j with %j', (text, query) => {
  expect(searchText(text, query)).toEqual([text]);
});

test.each([
  ['فيلا حي الياسمين', 'النرجس'],
  ['فيلا حي الياسمين', 'فيلا النرجس'],
  ['فيلا', '.*'],
  ['فيلا لمياء', 'الم'],
])('searchItems does not find %j with %j', (text, query) => {
  expect(searchText(text, query)).toEqual([]);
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

test.each([
  ['050 123 4567', '+966501234567', 1],
  ['+966501234567', '050 123 4567', 1],
  ['+966 (0)50 123 4567', '966501234567', 1],
  ['0501234567', '00966 50123', 1],
  ['0501234567', '+966501234568', 0],
])(
  'a client with the phone %j, searched as %j, gives %i results',
  (phone, query, expectedCount) => {
    const searchIndex = createSearchIndex([{name: 'نورة', phone}], client => client.name);

    expect(searchItems(searchIndex, query)).toHaveLength(expectedCount);
  },
);

test.each(['فيلا 50', '50 فيلا', '-'])('the query %j is not taken for a phone number', query => {
  const searchIndex = createSearchIndex([{name: 'نورة', phone: '0501234567'}], ({name}) => name);

  expect(searchItems(searchIndex, query)).toEqual([]);
});
