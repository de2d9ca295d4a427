import { screen } from '@testing-library/react-native';

import { buildMatchSeries } from '../../builders/matches';
import { buildProfile } from '../../builders/players';
import { readStoredRecords, renderApp } from '../../renderApp';
import { enterText, openTab, pressButton, pressByRole } from '../../userActions';

async function renderProfile(records = {}) {
  const services = await renderApp({ records });
  await openTab('Profile');
  return services;
}

describe('Profile', () => {
  function buildAccountCache(role: string) {
    const id = '7b0c1c1e-5d0a-4a57-9d7e-3f1d2a6b8c90';
    return [{ id: 'current', account: { id, email: 'marta@example.com', role, club: null } }];
  }

  test('shows the career figures', async () => {
    await renderProfile({ match: buildMatchSeries('WWLW') });

    expect(screen.getByLabelText('Matches: 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Win rate: 75%')).toBeOnTheScreen();
  });

  test('shows the estimate instead of the self-rated level from the fifth match', async () => {
    const profile = [buildProfile({ selfLevel: 3 })];

    await renderProfile({ profile, match: buildMatchSeries('WWWWW') });

    expect(screen.getByLabelText('Skill level: 3.8')).toBeOnTheScreen();
  });

  test('offers the console to a manager', async () => {
    await renderProfile({ accountCache: buildAccountCache('manager') });

    expect(screen.getByText('Club Manager Console')).toBeOnTheScreen();
  });

  test('does not offer the console to a player', async () => {
    await renderProfile({ accountCache: buildAccountCache('player') });

    expect(screen.queryByText('Club Manager Console')).toBeNull();
  });
});

describe('Edit Profile', () => {
  async function renderEditor(selfLevel: number | null = null) {
    const services = await renderProfile({ profile: [buildProfile({ selfLevel })] });
    await pressButton('Edit Profile');
    return services;
  }

  test('shows the saved changes on Profile', async () => {
    await renderEditor();

    await enterText('Your name', 'Marta Ruiz');
    await pressByRole('radio', 'Left-handed');
    await enterText('Level (optional)', '4,2');
    await pressButton('Save');

    expect(screen.getByText('Marta Ruiz')).toBeOnTheScreen();
    expect(screen.getByText('Left-handed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Self-rated: 4.2')).toBeOnTheScreen();
  });

  test('steps the level and its label by a tenth', async () => {
    await renderEditor(3.9);

    await pressButton('Raise Level');

    expect(screen.getByLabelText('Level (optional)')).toHaveDisplayValue('4.0');
    expect(screen.getByText('Upper intermediate')).toBeOnTheScreen();
  });

  test('removes the level when its field is cleared', async () => {
    const services = await renderEditor(3.5);

    await enterText('Level (optional)', '');
    await pressButton('Save');

    expect(readStoredRecords(services, 'profile')).toEqual([buildProfile({ selfLevel: null })]);
  });

  test('explains a level outside the scale', async () => {
    await renderEditor();

    await enterText('Level (optional)', '8');
    await pressButton('Save');

    expect(screen.getByText('Enter a level from 1.0 to 7.0')).toBeOnTheScreen();
  });

  test('keeps the input when the player declines to discard it', async () => {
    const { dialogs } = await renderEditor();
    dialogs.confirm.mockResolvedValue(false);
    await enterText('Your name', 'Marta Ruiz');

    await pressButton('Back');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Marta Ruiz');
  });
});
