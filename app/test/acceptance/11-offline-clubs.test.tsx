import { screen } from '@testing-library/react-native';

import { findListedClubNames, renderFindCourts } from '../courts';
import { createFakeNetwork } from '../fakes/fakeServices';
import { refuseConnections } from '../networkFailures';
import { restartApp } from '../renderApp';
import { openTab } from '../userActions';

test('shows the saved clubs under the offline banner, with Book disabled', async () => {
  const { server, services } = await renderFindCourts();
  await findListedClubNames();
  refuseConnections(server);
  await restartApp({ ...services, network: createFakeNetwork(false) });

  await openTab('Courts');

  expect(screen.getByText('Offline – showing saved clubs')).toBeOnTheScreen();
  expect(await findListedClubNames()).toHaveLength(20);
  expect(screen.getByLabelText('Book Pádel La Bandeja')).toBeDisabled();
});
