import { screen } from '@testing-library/react-native';

import { buildProfile } from '../builders/players';
import { createMemoryStorage, createSeededStorage } from '../fakes/memoryStorage';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

test('reports an unreadable record and opens the rest', async () => {
  await renderApp({ records: { match: [{ id: 'broken' }] } });

  expect(screen.getByText(/^1 saved record could not be read/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Stats tab')).toBeOnTheScreen();
});

test('asks for an update when the records come from a newer version', async () => {
  await renderApp({ storage: createMemoryStorage([['formatVersion', '2']]) });

  expect(screen.getByText('Update Tanteo')).toBeOnTheScreen();
});

test('opens on a second attempt after storage fails to respond', async () => {
  const storage = createSeededStorage({ profile: [buildProfile()] });
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'));
  await renderApp({ storage });

  await pressButton('Try Again');

  expect(screen.getByLabelText('Home tab')).toBeOnTheScreen();
});
