import {findDistinguishingDetails} from './duplicateNames';

const findDetails = (...rows) =>
  findDistinguishingDetails(
    rows.map(([name, ...details], id) => ({id, name, details})),
    item => item.name,
    item => item.details,
  );

test('leaves out an item with a unique name', () => {
  expect(findDetails(['فيلا', 'جدة'], ['مسجد', 'جدة']).size).toBe(0);
});

test('gives only the details that differ', () => {
  const detailsById = findDetails(['فيلا', 'جدة', '2026'], ['فيلا', 'جدة', '2027']);

  expect([...detailsById.values()]).toEqual([['2026'], ['2027']]);
});

test('numbers the items whose details are equal', () => {
  const detailsById = findDetails(['فيلا', 'جدة'], ['فيلا', 'جدة']);

  expect([...detailsById.values()]).toEqual([['(1)'], ['(2)']]);
});
