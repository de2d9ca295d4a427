import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './userActions';

/** Presses every button before the screen that the first one opens covers the others. */
export async function pressButtonsTogether(...names: (string | RegExp)[]) {
  const buttons = names.map((name) => screen.getByRole('button', { name }));
  for (const button of buttons) fireEvent.press(button);
  await flushUpdates();
}
