import {scrollBy, typeText} from '../steps.mjs';

const COLLECTIONS = 'المستحق الآن';
const openTab = name => driver => driver.click(driver.page.getByRole('tab', {name}));
const openUpcoming = openTab('القادم');
const openCheques = openTab('الشيكات');
const payFirstClient = amount => ['دفعة', typeText('المبلغ', amount), 'حفظ الدفعة'];

export const STATES = {
  collections: ['sample', COLLECTIONS],
  'collections-credit': ['quarter', COLLECTIONS, scrollBy(600)],
  'collections-no-phone': ['sample', COLLECTIONS, scrollBy(1200)],
  'collections-reminded': ['sample', COLLECTIONS, 'تذكير'],
  'collections-nothing-due': [
    'quarter',
    COLLECTIONS,
    ...['41000', '11500', '18400'].flatMap(payFirstClient),
  ],
  'collections-extreme': ['extreme', COLLECTIONS],
  'collections-upcoming': ['sample', COLLECTIONS, openUpcoming],
  'collections-upcoming-end': ['sample', COLLECTIONS, openUpcoming, scrollBy(1400)],
  'collections-cheques': ['sample', COLLECTIONS, openCheques],
  'collections-cheques-extreme': ['extreme', COLLECTIONS, openCheques],
};
