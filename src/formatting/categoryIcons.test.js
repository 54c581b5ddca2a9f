import {ar} from '~translations/ar';

import {getCategoryIconName} from './categoryIcons';

test('each default category has its own icon', () => {
  expect(ar.categories.defaultNames.map(name => getCategoryIconName({name}))).toEqual([
    'printing',
    'transport',
    'survey',
    'testing',
    'government',
    'consultant',
    'rent',
    'salaries',
  ]);
});

test.each([
  [{name: 'الايجار'}, 'rent'],
  [{name: 'صيانة السيارة'}, 'maintenance'],
  [{name: 'متفرقات'}, 'receipt'],
  [{name: 'طباعة', icon: 'travel'}, 'travel'],
  [{name: 'طباعة', icon: 'constructor'}, 'printing'],
])('the icon of %j is %s', (category, expectedName) => {
  expect(getCategoryIconName(category)).toBe(expectedName);
});
