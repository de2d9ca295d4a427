import { Alert } from 'react-native';

import { deviceDialogs } from './deviceDialogs';

function openConfirmation() {
  const alertSpy = jest.spyOn(Alert, 'alert');
  const answer = deviceDialogs.confirm({ title: 'Delete?', message: '', confirmLabel: 'Delete' });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { answer, buttons, options };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a press on %s to %s', async (buttonText, expectedAnswer) => {
  const { answer, buttons } = openConfirmation();

  buttons.find(({ text }) => text === buttonText).onPress();

  expect(await answer).toBe(expectedAnswer);
});

test('treats a dismissed dialog as cancelled', async () => {
  const { answer, options } = openConfirmation();

  options.onDismiss();

  expect(await answer).toBe(false);
});
