import { screen } from '@testing-library/react-native';

import { buildPlannedMatch } from '../builders/matches';
import { renderApp } from '../renderApp';
import { listChecklistLabels, openChecklist } from '../screens/preparation/preparationActions';
import { openTab, pressButton, pressByRole } from '../userActions';

test('the checklist of a new match is unticked after every item was ticked for another', async () => {
  await renderApp({ records: { match: [buildPlannedMatch()] } });
  await openChecklist();
  for (const label of listChecklistLabels()) await pressByRole('checkbox', label);
  expect(screen.getByLabelText('6 of 6 ticked')).toBeOnTheScreen();

  await openTab('Matches');
  await pressButton('New Match');
  await pressButton(/^Opponent 1:/);
  await pressByRole('radio', 'Pablo');
  await pressButton(/^Opponent 2:/);
  await pressByRole('radio', 'Ana');
  await pressButton('Save Match');
  await openTab('Profile');

  expect(screen.getByText('vs Pablo & Ana')).toBeOnTheScreen();
  expect(listChecklistLabels({ checked: false })).toHaveLength(6);
});
