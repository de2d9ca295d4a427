import { readPointScore, renderLiveScore, scorePoints } from '../liveMatch';
import { pressButton } from '../userActions';

test('goes from 30–15 back to 15–15 on Undo', async () => {
  await renderLiveScore();
  await scorePoints('utu');
  expect(readPointScore()).toBe('30–15');

  await pressButton('Undo');

  expect(readPointScore()).toBe('15–15');
});
