import { formatMinuteOfDay } from '../calendar/clockTime';
import { getSlotPlan } from './openingHours';

test('continues the slots past midnight', () => {
  const { startMinutes } = getSlotPlan({ open: '22:30', close: '01:30', lengthMin: 90 });

  expect(startMinutes.map(formatMinuteOfDay)).toEqual(['22:30', '00:00']);
});

test('drops a last slot that does not fit', () => {
  expect(getSlotPlan({ open: '09:00', close: '11:00', lengthMin: 90 })).toMatchObject({
    startMinutes: [540],
    unusedMinutes: 30,
  });
});

test('has no slot in hours shorter than one', () => {
  expect(getSlotPlan({ open: '09:00', close: '09:30', lengthMin: 90 }).startMinutes).toEqual([]);
});

test('reads equal opening and closing times as 24 hours', () => {
  expect(getSlotPlan({ open: '06:00', close: '06:00', lengthMin: 60 }).startMinutes).toHaveLength(
    24,
  );
});

test('counts closing at midnight as the same day', () => {
  expect(getSlotPlan({ open: '09:00', close: '00:00', lengthMin: 60 }).closesNextDay).toBe(false);
});
