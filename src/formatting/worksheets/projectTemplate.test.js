import {createProjectTemplate} from './projectTemplate';

test("the template's columns have the types that the import reads", () => {
  const {columns} = createProjectTemplate();

  expect(Object.fromEntries(columns.map(({key, type}) => [key, type]))).toMatchObject({
    contractValue: 'amount',
    paid: 'amount',
    startDate: 'date',
    progress: 'percent',
    phone: 'text',
  });
});

test('the template has 200 blank rows, which carry the formats', () => {
  expect(createProjectTemplate().rows).toEqual(Array(200).fill({}));
});
