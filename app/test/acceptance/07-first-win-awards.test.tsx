import { screen } from '@testing-library/react-native';

import { buildMatchPointRecords } from '../builders/progress';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

beforeEach(async () => {
  await renderApp({ records: buildMatchPointRecords() });
  await pressButton(/^Resume live match/);
  await pressButton('Point for Us');
  await pressButton('See Summary');
});

test('announces first_win and 75 XP on Match Summary', () => {
  expect(screen.getByText('First Win')).toBeOnTheScreen();
  expect(screen.getByText('+75 XP')).toBeOnTheScreen();
});

test('shows first_win and a total of 75 XP on Home', async () => {
  await pressButton('Done');

  expect(screen.getByText('First Win')).toBeOnTheScreen();
  expect(screen.getByText('75 / 100 XP')).toBeOnTheScreen();
});
