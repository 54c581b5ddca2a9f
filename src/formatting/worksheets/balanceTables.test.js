import {buildClient, buildProject} from '~tests/support/factories';

import {createClientTable, createProjectTable} from './balanceTables';

const listKeys = table => table.columns.map(({key}) => key);

test('a project that holds VAT adds the net VAT column', () => {
  const accounts = [{project: buildProject(), totals: {netVat: 15}}];

  expect(listKeys(createProjectTable([{client: buildClient(), accounts}]))).toContain('netVat');
});

test("a client's phone number is a text column", () => {
  const {columns} = createClientTable([{client: buildClient({phone: '0501'}), totals: {}}]);

  expect(columns).toContainEqual(expect.objectContaining({key: 'phone', type: 'text'}));
});
