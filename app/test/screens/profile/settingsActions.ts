import { renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../userActions';

export const WEEKLY_REMINDER = {
  id: 'reminder-1',
  kind: 'training',
  fireAt: '2027-01-09T18:00:00.000Z',
  repeat: 'weekly',
  leadMin: 0,
  bookingId: null,
  matchId: null,
};

export async function openSettings() {
  await openTab('Profile');
  await pressButton(/^Settings/);
}

export async function renderSettings(options = {}) {
  const services = await renderApp(options);
  await openSettings();
  return services;
}

/** Writes succeed again after `mockRestore` on the returned spy. */
export function failWrites(storage) {
  return jest.spyOn(storage, 'beforeWrite').mockRejectedValue(new Error('Disk is full'));
}
