import {ar} from './ar';

test.each([
  [0, 'لا مشاريع'],
  [1, 'مشروع واحد'],
  [2, 'مشروعان'],
  [3, '3 مشاريع'],
  [11, '11 مشروعًا'],
  [100, '100 مشروع'],
  [102, '102 مشروع'],
  [103, '103 مشاريع'],
])('%i projects reads "%s"', (count, expectedText) => {
  expect(ar.counts.projects(count)).toBe(expectedText);
});
