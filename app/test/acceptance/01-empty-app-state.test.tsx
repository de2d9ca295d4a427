import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../fakes/memoryStorage';
import { renderApp } from '../renderApp';
import { enterText, openTab, pressButton } from '../userActions';

async function completeOnboarding() {
  await pressButton('Get Started');
  await enterText('Your name', 'Marta');
  await pressButton('Continue');
  await pressButton('Not Now');
  await pressButton('Not Now');
}

test('Stats asks for a first match and shows no number on a fresh install', async () => {
  await renderApp({ storage: createMemoryStorage() });
  await completeOnboarding();

  await openTab('Stats');

  expect(screen.getByRole('heading', { name: 'Stats' })).toBeOnTheScreen();
  expect(screen.getByText('Log your first match')).toBeOnTheScreen();
  expect(screen.queryAllByText(/\d/)).toEqual([]);
});
