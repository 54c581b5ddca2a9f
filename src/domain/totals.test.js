import {buildProject} from '~tests/support/factories';

import {calculateCollectedPercent, calculateOfficeTotals, countByStatus} from './totals';

test.each([
  [30, 70, 30],
  [2, 1, 67],
  [999, 1, 99],
  [100, 0, 100],
  [150, -50, 150],
  [0, 0, 0],
  [50, -50, 0],
  [-10, 110, 0],
])('%i paid with %i remaining is %i percent collected', (paid, remaining, expectedPercent) => {
  expect(calculateCollectedPercent({paid, remaining})).toBe(expectedPercent);
});

test("the office's over-collection is the sum of its clients' negative balances", () => {
  const clientTotals = [{remaining: 500}, {remaining: -30}, {remaining: -12}];

  expect(calculateOfficeTotals(clientTotals).overCollected).toBe(42);
});

test("the office's project count is the sum of its clients'", () => {
  expect(calculateOfficeTotals([{projectCount: 2}, {projectCount: 3}]).projectCount).toBe(5);
});

test('countByStatus counts every status, an unused one as 0', () => {
  const projects = ['active', 'completed', 'active'].map(status => buildProject({status}));

  expect(countByStatus(projects)).toEqual({active: 2, paused: 0, completed: 1});
});
