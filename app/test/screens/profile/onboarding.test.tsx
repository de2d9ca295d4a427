import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createFakeLocation } from '../../fakes/fakeLocation';
import { createFakeNotifier } from '../../fakes/fakeNotifier';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { readStoredRecords, renderApp, restartApp } from '../../renderApp';
import { enterText, pressButton, pressByRole } from '../../userActions';

function renderFreshInstall() {
  return renderApp({
    storage: createMemoryStorage(),
    location: createFakeLocation('undetermined'),
    notifier: createFakeNotifier('undetermined'),
  });
}

async function submitName(name: string) {
  await pressButton('Get Started');
  await enterText('Your name', name);
  await pressButton('Continue');
}

async function skipPermissions() {
  await pressButton('Not Now');
  await pressButton('Not Now');
}

async function requestPermissions() {
  await pressButton('Use My Location');
  await pressButton('Turn On Notifications');
}

test('saves the name, the hand and the level', async () => {
  const services = await renderFreshInstall();

  await pressButton('Get Started');
  await enterText('Your name', ' Marta ');
  await pressByRole('radio', 'Left-handed');
  await enterText('Level (optional)', '3,5');
  await pressButton('Continue');
  await skipPermissions();

  expect(readStoredRecords(services, 'profile')).toEqual([
    {
      id: 'current',
      displayName: 'Marta',
      hand: 'left',
      selfLevel: 3.5,
      createdAt: '2027-01-07T20:00:00.000Z',
    },
  ]);
});

test('opens on Home after a restart', async () => {
  const services = await renderFreshInstall();
  await submitName('Marta');
  await skipPermissions();

  await restartApp(services);

  expect(screen.getByLabelText('Home tab')).toBeOnTheScreen();
});

test('requires a name', async () => {
  await renderFreshInstall();

  await submitName('  ');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('requests both permissions', async () => {
  const { location, notifier } = await renderFreshInstall();
  await submitName('Marta');

  await requestPermissions();

  expect(location.fakePermission.state).toBe('granted');
  expect(notifier.fakePermission.state).toBe('granted');
});

test('shows no system prompt for a skipped permission', async () => {
  const { location, notifier } = await renderFreshInstall();
  await submitName('Marta');

  await skipPermissions();

  expect(location.fakePermission.state).toBe('undetermined');
  expect(notifier.fakePermission.state).toBe('undetermined');
});

test('reaches Home when both permissions are refused', async () => {
  const { location, notifier } = await renderFreshInstall();
  location.fakePermission.promptAnswer = 'denied';
  notifier.fakePermission.promptAnswer = 'denied';
  await submitName('Marta');

  await requestPermissions();

  expect(screen.getByLabelText('Home tab')).toBeOnTheScreen();
});

test('reaches Home when both permission requests fail', async () => {
  const { location, notifier } = await renderFreshInstall();
  jest.spyOn(location, 'requestPermission').mockRejectedValue(new Error('Unavailable'));
  jest.spyOn(notifier, 'requestPermission').mockRejectedValue(new Error('Unavailable'));
  await submitName('Marta');

  await requestPermissions();

  expect(screen.getByLabelText('Home tab')).toBeOnTheScreen();
});

test('goes one step back on the hardware Back button', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderFreshInstall();
  await submitName('Marta');
  const [, handleBackPress] = addBackListener.mock.lastCall!;

  await act(async () => handleBackPress());

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

test('keeps the typed name after a return to the welcome', async () => {
  await renderFreshInstall();
  await pressButton('Get Started');
  await enterText('Your name', 'Marta');

  await pressButton('Back');
  await pressButton('Get Started');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Marta');
});
