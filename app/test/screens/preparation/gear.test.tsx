import { screen } from '@testing-library/react-native';

import { buildGearItem } from '../../builders/gear';
import { buildPlannedMatch } from '../../builders/matches';
import { pressButtonsTogether } from '../../pressButtonsTogether';
import { readStoredRecords, renderApp } from '../../renderApp';
import { enterText, openTab, pickDateTime, pressButton, pressByRole } from '../../userActions';
import { openGearLocker } from './preparationActions';

async function renderGear(gearItem = []) {
  const services = await renderApp({ records: { gearItem } });
  await openGearLocker();
  return services;
}

async function addShoes(purchasedAt: Date) {
  await pressButton('Add Gear');
  await pressByRole('radio', 'Shoes');
  await enterText('Name', ' Zancaro Clay ');
  await pressButton(/^Purchase date/);
  await pickDateTime('Purchase date (optional)', purchasedAt);
  await pressButton('Save');
}

test('a new item is listed under its category with its age', async () => {
  await renderGear();

  await addShoes(new Date(2026, 9, 1, 23));

  expect(screen.getByRole('heading', { name: 'Shoes' })).toBeOnTheScreen();
  expect(screen.getByText('3 months old · 1 Oct 2026')).toBeOnTheScreen();
});

test('a future purchase date is refused', async () => {
  await renderGear();

  await addShoes(new Date(2027, 0, 8));

  expect(screen.getByText('Choose today or an earlier day')).toBeOnTheScreen();
});

test('an edit can remove the purchase date', async () => {
  const services = await renderGear([buildGearItem({ purchasedDate: '2026-10-01' })]);
  await pressButton(/Veltora 12K/);

  await pressButton('Remove Date');
  await pressButton('Save');

  expect(readStoredRecords(services, 'gearItem')).toEqual([buildGearItem({ purchasedDate: null })]);
});

test('an edit keeps what was saved from another tab meanwhile', async () => {
  const records = { gearItem: [buildGearItem()], match: [buildPlannedMatch()] };
  const services = await renderApp({ records });
  await openGearLocker();
  await pressButton(/Veltora 12K/);
  await enterText('Name', 'Veltora 18K');
  await openTab('Matches');
  await pressButton(/Ana & Pablo/);
  await pressButton(/^Checklist/);
  await pressByRole('tab', 'Gear');
  await pressButton(/Veltora 12K/);
  await enterText('Notes (optional)', '360 g');
  await pressButton('Save');

  await openTab('Profile');
  await pressButton('Save');

  expect(readStoredRecords(services, 'gearItem')).toEqual([
    buildGearItem({ name: 'Veltora 18K', notes: '360 g' }),
  ]);
});

test('a deletion removes the opened item when a second card was pressed meanwhile', async () => {
  const otherItem = buildGearItem({ id: 'gear-2', name: 'Orbessa Soft' });
  const services = await renderGear([buildGearItem(), otherItem]);

  await pressButtonsTogether(/Veltora 12K/, /Orbessa Soft/);
  await pressButton('Delete Gear');

  expect(readStoredRecords(services, 'gearItem')).toEqual([otherItem]);
});

test('a deletion can be undone', async () => {
  const services = await renderGear([buildGearItem()]);
  await pressButton(/Veltora 12K/);
  await pressButton('Delete Gear');

  await pressButton('Undo');

  expect(readStoredRecords(services, 'gearItem')).toEqual([buildGearItem()]);
});
