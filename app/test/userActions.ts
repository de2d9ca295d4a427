import { act, fireEvent, screen } from '@testing-library/react-native';

const FLUSH_DURATION_MS = 50;

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function flushUpdates(durationMs = FLUSH_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function pressButton(name: string | RegExp) {
  await pressByRole('button', name);
}

export async function openTab(label: 'Home' | 'Matches' | 'Stats' | 'Courts' | 'Profile') {
  fireEvent.press(screen.getByLabelText(`${label} tab`));
  await flushUpdates();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pickDateTime(label: string, value: Date) {
  fireEvent(screen.getByLabelText(label), 'change', value);
  await flushUpdates();
}
