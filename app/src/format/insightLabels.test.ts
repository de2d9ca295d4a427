import { buildMate } from '../../test/builders/matches';
import { describeInsight } from './insightLabels';

const LOW_COUNT = { wonCount: 450, totalCount: 1000 };
const HIGH_COUNT = { wonCount: 49, totalCount: 80 };
const RISE = { sample: HIGH_COUNT, baseline: LOW_COUNT, zScore: 2.8 };
const DROP = { sample: LOW_COUNT, baseline: HIGH_COUNT, zScore: -2.8 };
const LOB_CHANGE = { kind: 'shotChange', shotType: 'lob', period: 'last30Days' } as const;

test.each([
  {
    insight: { ...LOB_CHANGE, ...RISE },
    title: 'Your lob is improving',
    text: '61% (49 of 80) in the last 30 days, up from 45% (450 of 1,000) in the 30 days before.',
  },
  {
    insight: { ...LOB_CHANGE, ...DROP },
    title: 'Your lob is slipping',
    text: '45% (450 of 1,000) in the last 30 days, down from 61% (49 of 80) in the 30 days before.',
  },
  {
    insight: { kind: 'laterSetPoints', ...DROP },
    title: 'You fade after the first set',
    text: '45% (450 of 1,000) of points won in later sets, down from 61% (49 of 80) in the first set.',
  },
  {
    insight: { kind: 'laterSetAccuracy', ...DROP },
    title: 'Errors creep in after the first set',
    text: '45% (450 of 1,000) accuracy in later sets, down from 61% (49 of 80) in the first set.',
  },
  {
    insight: { kind: 'pressureAccuracy', ...DROP },
    title: 'Your accuracy drops under pressure',
    text: '45% (450 of 1,000) accuracy on pressure points, and 61% (49 of 80) on the rest.',
  },
  {
    insight: { kind: 'partner', mate: buildMate(), ...RISE },
    title: 'You win more with Leo',
    text: '61% (49 of 80) of matches won together, and 45% (450 of 1,000) with other partners.',
  },
  {
    insight: { kind: 'weakestShot', shotType: 'backhand', accuracy: LOW_COUNT },
    title: 'Work on your backhand',
    text: expect.stringContaining('45% (450 of 1,000). Have a partner feed deep'),
  },
] as const)('describes the insight $title', ({ insight, title, text }) => {
  expect(describeInsight(insight)).toEqual({ title, text });
});
