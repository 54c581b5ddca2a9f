import {buildLedger, buildPayment, buildProject, NOW} from '~tests/support/factories';

import {saveVatSettings} from './vat';

const VAT_SETTINGS = {vatRate: 15_00, vatNumber: '300123'};
const OTHER_PROJECT = buildProject({id: 'project-2'});

const enableVat = payments =>
  saveVatSettings(
    buildLedger({projects: [buildProject(), OTHER_PROJECT], payments}),
    {isEnabled: true, ...VAT_SETTINGS, projectIds: ['project-1']},
    {now: NOW},
  );

test('turning VAT on stores its rate and number', () => {
  expect(enableVat([]).settings).toMatchObject(VAT_SETTINGS);
});

test('only the chosen projects take the rate', () => {
  expect(enableVat([]).projects).toEqual([
    buildProject({vatRate: 15_00, updatedAt: NOW}),
    OTHER_PROJECT,
  ]);
});

test("a chosen project's payment gains its share and keeps its amount", () => {
  expect(enableVat([buildPayment({amount: 115})]).payments).toEqual([
    buildPayment({amount: 115, vatAmount: 15}),
  ]);
});

test.each([
  ['of another project', {projectId: 'project-2'}],
  ['that holds VAT', {vatAmount: 7}],
  ['whose share rounds to 0', {amount: 3}],
])('a payment %s is unchanged', (_title, fields) => {
  expect(enableVat([buildPayment(fields)]).payments).toEqual([buildPayment(fields)]);
});

test('turning VAT off changes only the rate in the settings', () => {
  const ledger = enableVat([buildPayment()]);

  expect(saveVatSettings(ledger, {isEnabled: false}, {now: NOW})).toEqual({
    ...ledger,
    settings: {...ledger.settings, vatRate: 0},
  });
});
