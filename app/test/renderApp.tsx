import { render, screen } from '@testing-library/react-native';

import { createApp } from '../src/createApp';
import { buildDefaultMates, buildProfile } from './builders/players';
import { createFakeServices } from './fakes/fakeServices';
import { createSeededStorage } from './fakes/memoryStorage';
import { flushUpdates } from './userActions';

/**
 * Renders the whole app and returns its services. Storage holds Marta's profile, her mates Leo, Ana
 * and Pablo, and `records` by collection name. Any other option replaces that service.
 */
export async function renderApp({ records = {}, ...serviceOverrides } = {}) {
  const services = {
    ...createFakeServices(),
    storage: createSeededStorage({
      profile: [buildProfile()],
      mate: buildDefaultMates(),
      ...records,
    }),
    ...serviceOverrides,
  };
  const App = createApp(services);
  render(<App />);
  await flushUpdates();
  return services;
}

/** Unmounts the app and starts it again on what `services.storage` holds. */
export async function restartApp(services) {
  screen.unmount();
  return renderApp(services);
}

export function readStoredRecords({ storage }, collectionName: string) {
  return [...storage.values]
    .filter(([key]) => key.startsWith(`${collectionName}/`))
    .map(([, value]) => JSON.parse(value));
}
