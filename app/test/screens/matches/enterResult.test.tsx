import { fireEvent, screen } from '@testing-library/react-native';

import { buildCompletedMatch, buildPlannedMatch } from '../../builders/matches';
import { buildSets } from '../../builders/scoring';
import { readStoredRecords, renderApp } from '../../renderApp';
import {
  enterText,
  flushUpdates,
  openTab,
  pickDateTime,
  pressButton,
  pressByRole,
} from '../../userActions';

async function openResult(match = buildPlannedMatch(), otherMatches = []) {
  const services = await renderApp({ records: { match: [match, ...otherMatches] } });
  await openTab('Matches');
  await pressButton(/Ana & Pablo/);
  await pressButton(/^(Enter|Edit) Result$/);
  return services;
}

async function typeCounts(rowLabel: string, { us, them }) {
  await enterText(`${rowLabel}, Us`, String(us));
  await enterText(`${rowLabel}, Them`, String(them));
}

async function typeSets(setsText: string) {
  for (const [index, set] of buildSets(setsText).entries()) {
    await typeCounts(`Set ${index + 1}`, set);
  }
}

async function saveAndReadMatch(services) {
  await pressButton('Save Result');
  return readStoredRecords(services, 'match')[0];
}

test('completes a match from its sets, on the day that it was played', async () => {
  const services = await openResult();
  await typeSets('7-6 6-3');
  await typeCounts('Set 1 tie-break', { us: 7, them: 5 });

  expect(await saveAndReadMatch(services)).toMatchObject({
    status: 'completed',
    result: 'win',
    playedDate: '2027-01-05',
    summary: null,
    sets: [
      { us: 7, them: 6, tieBreak: { us: 7, them: 5 } },
      { us: 6, them: 3 },
    ],
  });
});

test('shows the summary and then returns to Match Detail', async () => {
  await openResult();
  await typeSets('3-6 4-6');
  await pressButton('Save Result');

  await pressButton('Done');

  expect(screen.getByText('Lost 3–6 4–6')).toBeOnTheScreen();
});

test('closes only itself when Save is pressed twice', async () => {
  await openResult(buildCompletedMatch());
  const saveButton = screen.getByRole('button', { name: 'Save Result' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Edit Result' })).toBeOnTheScreen();
});

test('asks for no third set before one set all', async () => {
  await openResult();

  await typeSets('6-3 2-4');

  expect(screen.queryByLabelText('Set 3, Us')).toBeNull();
});

test('keeps the third set while a tie-break is half typed', async () => {
  await openResult();
  await typeSets('7-6 3-6');

  await enterText('Set 1 tie-break, Us', '7');

  expect(screen.getByLabelText('Set 3, Us')).toBeOnTheScreen();
});

test('shows the error of a third set that a correction made superfluous', async () => {
  await openResult(buildCompletedMatch({ sets: buildSets('6-3 3-6 6-4') }));
  await typeSets('6-3 6-3');

  await pressButton('Save Result');

  expect(screen.getByText('The match was already won before this set.')).toBeOnTheScreen();
});

test('takes a super tie-break that was not planned', async () => {
  const services = await openResult();
  await typeSets('6-3 3-6');
  await pressByRole('radio', 'Super tie-break');
  await typeSets('6-3 3-6 8-10');

  const { sets } = await saveAndReadMatch(services);

  expect(sets[2]).toEqual({ us: 0, them: 1, tieBreak: { us: 8, them: 10 } });
});

test('asks how an unfinished match counts', async () => {
  const services = await openResult();
  await typeSets('6-3 2-4');
  await pressByRole('radio', 'No Result');

  expect(await saveAndReadMatch(services)).toMatchObject({
    result: 'none',
    unfinishedSet: { us: 2, them: 4 },
  });
});

test('ignores that answer once the sets decide the match', async () => {
  const services = await openResult();
  await typeSets('6-3');
  await pressByRole('radio', 'Loss');
  await typeSets('6-3 6-4');

  expect((await saveAndReadMatch(services)).result).toBe('win');
});

test('explains an impossible score until it is corrected', async () => {
  await openResult();
  await typeSets('6-3 7-3');
  await pressButton('Save Result');
  expect(screen.getByText('This set would have ended at 6–3.')).toBeOnTheScreen();

  await typeSets('6-3 7-5');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('dates a match that was planned for later to now', async () => {
  const services = await openResult(buildPlannedMatch({ startAt: '2027-01-09T18:00:00.000Z' }));
  await typeSets('6-3 6-4');

  expect((await saveAndReadMatch(services)).startAt).toBe('2027-01-07T20:00:00.000Z');
});

test('refuses a time in the future', async () => {
  await openResult();
  await typeSets('6-3 6-4');
  await pickDateTime('Time', new Date('2027-01-07T20:01:00Z'));

  await pressButton('Save Result');

  expect(screen.getByText('A result cannot be entered for the future')).toBeOnTheScreen();
});

test('changes the result when the sets of an entered match are corrected', async () => {
  const services = await openResult(buildCompletedMatch());
  await typeSets('3-6 4-6');

  expect((await saveAndReadMatch(services)).result).toBe('loss');
});
