import { screen } from '@testing-library/react-native';

import { buildChecklistItem } from '../../builders/gear';
import { buildPlannedMatch } from '../../builders/matches';
import { renderApp, restartApp } from '../../renderApp';
import { enterText, openTab, pressButton, pressByRole } from '../../userActions';
import { importOnNewPhone, listChecklistLabels, openChecklist } from './preparationActions';

describe("the checklist's match", () => {
  const records = {
    match: [
      buildPlannedMatch({ id: 'older' }),
      buildPlannedMatch({ opponentIds: ['pablo', 'ana'], createdAt: '2027-01-06T10:00:00.000Z' }),
    ],
    matchChecklist: [{ id: 'older', checkedItemIds: ['default-water'] }],
  };

  test('can be created when there is none', async () => {
    await renderApp();
    await openChecklist();

    await pressButton('New Match');

    expect(screen.getByRole('button', { name: 'Save Match' })).toBeOnTheScreen();
  });

  test('can be changed to another, which has its own ticks', async () => {
    await renderApp({ records });
    await openChecklist();

    await pressButton('Change Match');
    await pressByRole('radio', 'vs Ana & Pablo');

    expect(listChecklistLabels({ checked: true })).toEqual(['Water']);
  });

  test('is the one whose Match Detail opened it', async () => {
    await renderApp({ records });
    await openTab('Matches');
    await pressButton(/Ana & Pablo/);

    await pressButton(/^Checklist/);

    expect(listChecklistLabels({ checked: true })).toEqual(['Water']);
  });
});

describe('editing the checklist', () => {
  async function renderEditor() {
    const services = await renderApp({ records: { match: [buildPlannedMatch()] } });
    await openChecklist();
    await pressButton('Edit Checklist');
    return services;
  }

  async function saveLabel(buttonName: string, label: string) {
    await pressButton(buttonName);
    await enterText('Name', label);
    await pressButton('Save');
  }

  test('a new item goes last', async () => {
    await renderEditor();

    await saveLabel('Add Item', 'Cap');
    await pressButton('Back');

    expect(listChecklistLabels().slice(-2)).toEqual(['Spare overgrip', 'Cap']);
  });

  test('a duplicate is refused whatever its case and spaces', async () => {
    await renderEditor();

    await saveLabel('Add Item', ' padel  SHOES ');

    expect(screen.getByText('That is already on your checklist')).toBeOnTheScreen();
  });

  test('a renamed item keeps its position', async () => {
    await renderEditor();

    await saveLabel('Rename Racket', 'Both rackets');
    await pressButton('Back');

    expect(listChecklistLabels().slice(0, 2)).toEqual(['Both rackets', 'Balls']);
  });

  test.each(['Move Balls up', 'Move Racket down'])('%s swaps the two', async (buttonName) => {
    await renderEditor();

    await pressButton(buttonName);
    await pressButton('Back');

    expect(listChecklistLabels().slice(0, 2)).toEqual(['Balls', 'Racket']);
  });

  test('Undo restores a removed item to its position', async () => {
    await renderEditor();
    await pressButton('Remove Racket');

    await pressButton('Undo');
    await pressButton('Back');

    expect(listChecklistLabels().slice(0, 2)).toEqual(['Racket', 'Balls']);
  });

  test('the defaults stay removed after a restart', async () => {
    const services = await renderEditor();
    for (const label of ['Racket', 'Balls', 'Padel shoes', 'Water', 'Towel', 'Spare overgrip']) {
      await pressButton(`Remove ${label}`);
    }

    await restartApp(services);
    await openChecklist();

    expect(screen.getByText('Your Checklist Is Empty')).toBeOnTheScreen();
  });

  test("a new phone takes a backup's edited list", async () => {
    await importOnNewPhone({
      match: [buildPlannedMatch()],
      checklistItem: [
        buildChecklistItem({ id: 'default-racket', label: 'Both rackets', order: 9 }),
        buildChecklistItem({ id: 'default-shoes', isDeleted: true }),
        buildChecklistItem({ id: 'default-overgrip', isDeleted: true }),
      ],
    });

    await openChecklist();

    expect(listChecklistLabels()).toEqual(['Balls', 'Water', 'Towel', 'Both rackets']);
  });
});
