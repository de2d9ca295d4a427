import { createEmptyClub } from '@tanteo/dev-server';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { expandGroup } from '../../../src/domain/manager/templateGroups';
import { startBookingServer } from '../../bookingServer';
import { renderAccount } from '../account/accountActions';
import { flushUpdates, pressButton } from '../../userActions';

export const PLAYER_EMAIL = 'ana@example.test';

/** Friday 8 January, 18:00 in Madrid. The tests start on Thursday at 21:00 there. */
export const FRIDAY_SLOT_START = '2027-01-08T17:00:00.000Z';

/** Starts a server with Club Norte, whose courts have 90-minute slots from 09:00 to 22:30 daily. */
export async function startClub({ courtCount = 2, hasHours = true } = {}) {
  const server = await startBookingServer({ hasSampleData: false });
  const managerEmail = 'owner@example.test';
  await createEmptyClub(server.storage, { name: 'Club Norte', managerEmail });
  const manager = await server.signIn(managerEmail);
  const player = await server.signIn(PLAYER_EMAIL);

  const { courts } = await manager.api.replaceCourts({
    courts: range(courtCount).map((index) => ({ name: `Court ${index + 1}`, indoor: true })),
  });
  const slotTemplates = expandGroup({
    courtIds: hasHours ? courts.map(({ id }) => id) : [],
    weekdays: range(7),
    open: '09:00',
    close: '22:30',
    lengthMin: 90,
  });
  await manager.api.replaceSlotTemplates({ slotTemplates });

  const fridaySlot = { courtId: courts[0]?.id, start: FRIDAY_SLOT_START };
  return { server, manager, player, courts, fridaySlot };
}

export async function renderConsole(manager, tabLabel: string, serviceOverrides = {}) {
  const services = await renderAccount(manager, serviceOverrides);
  await pressButton(/^Club Manager Console/);
  await openConsoleTab(tabLabel);
  return services;
}

/** On Android, the app's own Courts tab has the same role and text as the console's. */
export async function openConsoleTab(name: string) {
  fireEvent.press(
    within(await screen.findByLabelText('Console section')).getByRole('tab', { name }),
  );
  await flushUpdates();
}
