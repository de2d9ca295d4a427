import { renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../userActions';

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
