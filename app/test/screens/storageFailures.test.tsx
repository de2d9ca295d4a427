import { screen } from '@testing-library/react-native';

import { buildProfile } from '../builders/players';
import { createMemoryStorage, createSeededStorage } from '../fakes/memoryStorage';
import { readPointScore, renderLiveScore, scorePoints } from '../liveMatch';
import { readStoredRecords, renderApp } from '../renderApp';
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

describe('a point whose write fails', () => {
  const FAILURE_MESSAGE = /^Your latest changes are not saved yet/;
  const countStoredPoints = (services) => readStoredRecords(services, 'matchLog')[0].points.length;

  async function scoreUnsavedPoint() {
    const services = await renderLiveScore();
    jest.spyOn(services.storage, 'beforeWrite').mockRejectedValueOnce(new Error('Disk is full'));
    await scorePoints('u');
    return services;
  }

  test('is reported', async () => {
    await scoreUnsavedPoint();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('stays in the score', async () => {
    await scoreUnsavedPoint();

    expect(readPointScore()).toBe('15–0');
  });

  test('is saved with the next point', async () => {
    const services = await scoreUnsavedPoint();

    await scorePoints('t');

    expect(countStoredPoints(services)).toBe(2);
  });

  test('is saved on Retry', async () => {
    const services = await scoreUnsavedPoint();

    await pressButton('Retry');

    expect(countStoredPoints(services)).toBe(1);
  });

  test('is no longer reported once it is saved', async () => {
    await scoreUnsavedPoint();

    await pressButton('Retry');

    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });
});
