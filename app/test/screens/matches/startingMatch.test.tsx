import { screen } from '@testing-library/react-native';

import { buildLiveMatch, buildPlannedMatch } from '../../builders/matches';
import { buildLog } from '../../builders/scoring';
import { readPointScore } from '../../liveMatch';
import { renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../userActions';

test('offers the live match instead of starting a second one', async () => {
  const services = await renderApp({
    records: {
      match: [buildLiveMatch(), buildPlannedMatch({ id: 'next', opponentIds: ['pablo', 'ana'] })],
      matchLog: [{ ...buildLog('uu'), id: 'match-1' }],
    },
  });
  await openTab('Matches');
  await pressButton(/Pablo & Ana/);

  await pressButton('Start Scoring');

  expect(services.dialogs.confirm.mock.lastCall[0].title).toBe('Another Match Is Live');
  expect(readPointScore()).toBe('30–0');
});

describe('a second live match whose log fails to load', () => {
  async function openSecondMatch() {
    const earlierMatch = buildLiveMatch({
      id: 'earlier',
      startAt: '2027-01-02T18:00:00.000Z',
      opponentIds: ['pablo', 'ana'],
    });
    const services = await renderApp({
      records: {
        match: [buildLiveMatch(), earlierMatch],
        matchLog: [{ ...buildLog('ut'), id: 'earlier' }],
      },
    });
    await pressButton(/^Resume live match/);
    await pressButton('Finish');
    await pressButton('Play It Later');
    await openTab('Matches');
    await pressButton(/Pablo & Ana/);
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));
    return services;
  }

  test('reports the failure', async () => {
    const { dialogs } = await openSecondMatch();

    await pressButton('Resume Scoring');

    expect(dialogs.confirm.mock.lastCall[0].title).toBe('The Score Could Not Be Opened');
  });

  test('resumes with its points on Try Again', async () => {
    const { dialogs } = await openSecondMatch();
    dialogs.confirm.mockResolvedValue(true);

    await pressButton('Resume Scoring');

    expect(readPointScore()).toBe('15–15');
  });

  test('stays in Match Detail on Cancel', async () => {
    const { dialogs } = await openSecondMatch();
    dialogs.confirm.mockResolvedValue(false);

    await pressButton('Resume Scoring');

    expect(screen.getByRole('button', { name: 'Resume Scoring' })).toBeOnTheScreen();
  });
});
