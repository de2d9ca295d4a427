import { createCountAxis, createPercentAxis } from './chartAxis';

test.each([
  [[0, 0], { min: 0, max: 2, step: 1 }],
  [[3, 13], { min: 0, max: 14, step: 7 }],
])('gives the counts %j an axis of whole steps', (counts, expectedAxis) => {
  expect(createCountAxis(counts)).toEqual(expectedAxis);
});

test.each([
  [[], { min: 40, max: 60, step: 10 }],
  [[48, 53], { min: 40, max: 60, step: 10 }],
  [[34, 72], { min: 30, max: 80, step: 25 }],
  [[0, 100], { min: 0, max: 100, step: 50 }],
])('fits an axis to the percentages %j', (percents, expectedAxis) => {
  expect(createPercentAxis(percents)).toEqual(expectedAxis);
});
