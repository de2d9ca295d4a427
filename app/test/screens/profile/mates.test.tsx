import { screen } from '@testing-library/react-native';

import { buildCompletedMatch } from '../../builders/matches';
import { pressButtonsTogether } from '../../pressButtonsTogether';
import { renderApp } from '../../renderApp';
import { enterText, openTab, pressButton } from '../../userActions';

async function renderMates(records = {}) {
  const services = await renderApp({ records });
  await openTab('Profile');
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
