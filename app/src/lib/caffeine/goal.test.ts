import { getGoalPercent, getGoalStatus } from './goal';

it.each([
  [226, 400, 56],
  [399.9, 400, 99],
  [400, 400, 100],
  [29, 100, 29],
])('rounds %d of %d mg down to %d percent', (caffeineMg, goalMg, expected) => {
  expect(getGoalPercent(caffeineMg, goalMg)).toBe(expected);
});

it.each([
  [399.9, 'under'],
  [400, 'reached'],
  [400.1, 'over'],
  [599.9, 'over'],
  [600, 'farOver'],
])('classifies %d of 400 mg as %s', (caffeineMg, expected) => {
  expect(getGoalStatus(caffeineMg, 400)).toBe(expected);
});
