import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { flushUpdates } from './userActions';

/** React Native's Jest preset records the listeners of `AppState`, but never calls them. */
function emitAppState(state: 'background' | 'active') {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_call, index) => !results[index].value.remove.mock.lastCall);
  act(() => activeCalls.forEach(([, listener]) => listener(state)));
}

export async function returnToForeground() {
  emitAppState('background');
  emitAppState('active');
  await flushUpdates();
}
