import { computeOccupancy } from './occupancy';

function buildPeriod(startTime: string, endTime: string, overrides = {}) {
  return {
    courtId: 'court-1',
    start: `2027-01-08T${startTime}:00.000Z`,
    end: `2027-01-08T${endTime}:00.000Z`,
    ...overrides,
  };
}

const PAST_SLOTS = [
  buildPeriod('17:00', '18:00', { status: 'unavailable' }),
  buildPeriod('18:00', '19:00', { status: 'unavailable' }),
];
const CONFIRMED = { kind: 'player', status: 'confirmed' };

test('counts a booked slot after it has started', () => {
  expect(computeOccupancy(PAST_SLOTS, [buildPeriod('17:00', '18:00', CONFIRMED)]).ratio).toBe(0.5);
});

test('counts both slots under a booking made with earlier hours', () => {
  expect(computeOccupancy(PAST_SLOTS, [buildPeriod('17:00', '18:30', CONFIRMED)])).toMatchObject({
    bookedCount: 1,
    occupiedSlotCount: 2,
  });
});

test('counts a block apart from the bookings', () => {
  const block = buildPeriod('17:00', '18:00', { ...CONFIRMED, kind: 'block' });

  expect(computeOccupancy(PAST_SLOTS, [block])).toMatchObject({
    bookedCount: 0,
    blockedCount: 1,
    ratio: 0.5,
  });
});

test('leaves out a cancelled booking', () => {
  const booking = buildPeriod('17:00', '18:00', { kind: 'player', status: 'cancelled' });

  expect(computeOccupancy(PAST_SLOTS, [booking]).ratio).toBe(0);
});

test('has no ratio on a day without slots', () => {
  expect(computeOccupancy([], []).ratio).toBeNull();
});
