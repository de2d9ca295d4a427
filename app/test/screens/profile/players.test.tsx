import { screen } from '@testing-library/react-native';

import { buildCompletedMatch, buildMatchSeries } from '../../builders/matches';
import { buildProfile } from '../../builders/players';
import { pressButtonsTogether } from '../../pressButtonsTogether';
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

describe('Mates', () => {
  async function renderMates(records = {}) {
    const services = await renderProfile(records);
    await pressButton(/^Mates/);
    return services;
  }

  function listMateNames() {
    const rows = screen.queryAllByRole('button', { name: /^Edit / });
    return rows.map((row) => row.props.accessibilityLabel.match(/^Edit ([^,]+)/)[1]);
  }

  async function addMate(name: string) {
    await pressButton('Add Mate');
    await enterText('Name', name);
    await pressButton('Save');
  }

  async function deleteMate(name: string) {
    await pressButton(new RegExp(`^Edit ${name}`));
    await pressButton('Delete Mate');
  }

  test('adds the first mate from the empty state', async () => {
    await renderMates({ mate: [] });

    await addMate('Irene');

    expect(listMateNames()).toEqual(['Irene']);
  });

  test('lists a new mate in name order', async () => {
    await renderMates();

    await addMate(' Irene ');

    expect(listMateNames()).toEqual(['Ana', 'Irene', 'Leo', 'Pablo']);
  });

  test('refuses a name that differs from a mate only in case', async () => {
    await renderMates();

    await addMate('LEO');

    expect(screen.getByText(/^You already have a mate with this name/)).toBeOnTheScreen();
  });

  test('shows an edited level and note in the list', async () => {
    await renderMates();

    await pressButton(/^Edit Leo/);
    await enterText('Level (optional)', '3,8');
    await enterText('Note (optional)', 'Plays the left side');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Edit Leo, Level 3.8/ })).toBeOnTheScreen();
    expect(screen.getByText('Plays the left side')).toBeOnTheScreen();
  });

  test('filters by the search text', async () => {
    await renderMates();

    await enterText('Search mates', 'pab');

    expect(listMateNames()).toEqual(['Pablo']);
  });

  test('offers to add a name that the search does not find', async () => {
    await renderMates();
    await enterText('Search mates', 'Irene');

    await pressButton('Add Mate');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Irene');
  });

  test('removes a deleted mate from the list', async () => {
    await renderMates();

    await deleteMate('Ana');

    expect(listMateNames()).toEqual(['Leo', 'Pablo']);
  });

  test('deletes the opened mate when a second card was pressed meanwhile', async () => {
    await renderMates();

    await pressButtonsTogether(/^Edit Ana/, /^Edit Leo/);
    await pressButton('Delete Mate');

    expect(listMateNames()).toEqual(['Leo', 'Pablo']);
  });

  test("keeps a deleted mate's name in past matches", async () => {
    await renderMates({ match: [buildCompletedMatch()] });
    await deleteMate('Ana');

    await openTab('Matches');

    expect(screen.getByText('Ana & Pablo')).toBeOnTheScreen();
  });

  test("opens a mate's statistics", async () => {
    await renderMates({ match: [buildCompletedMatch()] });

    await pressButton('Stats for Leo');

    expect(screen.getByRole('heading', { name: 'Leo' })).toBeOnTheScreen();
  });
});
