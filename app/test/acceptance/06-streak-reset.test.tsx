import { screen } from '@testing-library/react-native';

import { buildTrainingStreak } from '../builders/progress';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

const DAY_BEFORE_YESTERDAY = '2027-01-05';

test('shows a streak of 0 and a longest streak of 3 after a missed day', async () => {
  await renderApp({ records: { session: buildTrainingStreak(3, DAY_BEFORE_YESTERDAY) } });

  await openTab('Profile');
  await pressButton(/^Progress/);

  expect(screen.getByRole('heading', { name: '0 day streak' })).toBeOnTheScreen();
  expect(screen.getByText('Longest 3')).toBeOnTheScreen();
});
