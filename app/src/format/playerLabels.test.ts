import { formatGreeting } from './playerLabels';

test.each([
  ['Juan Carlos', 'Hi, Juan Carlos'],
  ['Marta Fernández', 'Hi, Marta'],
])('greets %s with "%s"', (displayName, expectedGreeting) => {
  expect(formatGreeting(displayName)).toBe(expectedGreeting);
});
