import type { JournalEntry } from '../../app/src/domain/journal/types';
import type { MatchResult } from '../../app/src/domain/matches/types';

type JournalText = Pick<JournalEntry, 'title' | 'notes' | 'tactics' | 'keyMoments' | 'tags'>;

/** The texts name no player and no score, so that each fits any match with its result. */
export const JOURNAL_TEXTS: Record<MatchResult, JournalText[]> = {
  win: [
    {
      title: 'The bandeja finally held the net',
      notes: 'I stopped trying to win the point with it. Slower, deeper, and we kept our position.',
      tactics: 'Bandeja to the side glass, then two steps forward before they hit.',
      keyMoments: 'Four overheads in one rally to save a break point early in the second set.',
      tags: ['bandeja', 'net play'],
    },
    {
      title: 'Lob first, ask questions later',
      notes: 'They stood on top of the net all evening, so we lobbed until they stopped doing it.',
      tactics: 'High lob over the backhand shoulder, and go up together.',
      keyMoments: 'The first break came from three lobs in a row that died in the corner.',
      tags: ['lob', 'tactics'],
    },
    {
      title: 'Talking between points',
      notes: 'We called every ball down the middle and left none of them. It felt calm all match.',
      tactics: 'Whoever is not hitting calls "up" or "back" for the opponents.',
      keyMoments: 'A short reset at the change of ends, after we had lost two games in a row.',
      tags: ['teamwork', 'mindset'],
    },
    {
      title: 'Serving to the glass',
      notes: 'Less pace and more slice. Most returns floated, and the first volley was easy.',
      tactics: 'Serve to the side glass, and down the middle only as a surprise.',
      keyMoments: 'Closed out the match without a single second serve in the last game.',
      tags: ['serve', 'net play'],
    },
    {
      title: 'Won without playing well',
      notes: 'Heavy legs and no timing, so I played everything cross-court and let them miss.',
      tactics: 'On a bad day, aim a metre inside every line.',
      keyMoments: 'The longest rally of the night ended with their smash in the net.',
      tags: ['mindset', 'defence'],
    },
    {
      title: 'First víbora that stayed low',
      notes: 'The lesson paid off. Hitting beside my head, not above it, keeps the ball skidding.',
      tactics: 'Víbora only on short lobs. Anything behind the service line is a bandeja.',
      keyMoments: 'One came off both walls so low that nobody even swung at it.',
      tags: ['víbora', 'bandeja'],
    },
  ],
  loss: [
    {
      title: 'Rushed off the back glass',
      notes: 'I kept hitting the backhand before the wall instead of waiting for the rebound.',
      tactics: 'Turn early, let it pass, and follow the ball forward.',
      keyMoments: 'Three backhand errors in one game handed them the first break.',
      tags: ['backhand', 'defence'],
    },
    {
      title: 'Short lobs get punished',
      notes:
        'A cold night and a slow ball. Every lob landed a metre short and came back as a smash.',
      tactics: 'Height first. Use the warm-up to find the length.',
      keyMoments: 'We had the net at a key point and gave it away with a loose volley.',
      tags: ['lob', 'conditions'],
    },
    {
      title: 'Too many smashes',
      notes: 'I went for the winner from too far back, and they ran in to finish off the rebound.',
      tactics: 'Smash only in front of the second post. Otherwise keep the net.',
      keyMoments: 'Missed an easy overhead and thought about it for the next two games.',
      tags: ['smash', 'mindset'],
    },
    {
      title: 'Stuck at the back',
      notes: 'Their volleys were deep and we never earned the net. A good lesson in position.',
      tactics: 'Try the chiquita to their feet when the lob is not on.',
      keyMoments: 'The two games in which we moved up together were the best of the night.',
      tags: ['net play', 'tactics'],
    },
  ],
  none: [
    {
      title: 'Out of court time',
      notes:
        'Long rallies and nothing between us when the next four arrived. Book longer next time.',
      tactics: 'Slow balls down the middle gave them no angle.',
      keyMoments: 'One game went on for nearly ten minutes.',
      tags: ['defence', 'tactics'],
    },
  ],
};
