import type { ShotType } from '../scoring/types';

export type ShotAdvice = { tip: string; drillName: string; drill: string };

export const SHOT_ADVICE: Record<ShotType, ShotAdvice> = {
  forehand: {
    tip: 'Shorten the backswing and meet the ball in front of your hip.',
    drillName: 'Cross-court twenty',
    drill:
      'Rally forehands cross-court from the back at two-thirds pace, a racket’s length over the net. Reach 20 in a row, then do it again playing every second ball off the back glass.',
  },
  backhand: {
    tip: 'Turn your shoulders before the bounce and wait for deep balls off the glass.',
    drillName: 'Glass and go',
    drill:
      'Have a partner feed deep to your backhand. Move back with the ball, let it come off the glass and step in to play it cross-court. Do 3 rounds of 15 and aim for 12 in.',
  },
  volley: {
    tip: 'Keep the racket head up and step into a short, firm punch.',
    drillName: 'Deep corners',
    drill:
      'Put a cone a metre inside each back corner. Volley 20 feeds, changing corner each time, with a split step before every ball. Score a point for each one past the service line and play to 14.',
  },
  smash: {
    tip: 'Get behind the ball, and go for the finish only when the lob is short.',
    drillName: 'Finish or reset',
    drill:
      'Mark a line 4 metres from the net and take 20 mixed lobs. Smash the ones in front of it at full reach, and play a bandeja on the rest. Call your choice out loud before you swing.',
  },
  bandeja: {
    tip: 'Move back side-on and slice at eye height, for depth and not for pace.',
    drillName: 'Hit and close',
    drill:
      'Start at the net, side-step back for a lob and slice it cross-court towards the corner. Get back to your volley spot before the next feed. Do 3 rounds of 10 and aim for 7 deep.',
  },
  lob: {
    tip: 'Bend your knees, open the face and lift the ball high on the diagonal.',
    drillName: 'Land it deep',
    drill:
      'With a partner at the net, lob 20 easy balls to land between the service line and the back glass. Score one for each that does, and lose one for each they can smash. Play to 10.',
  },
  serve: {
    tip: 'Keep it low towards the side glass and follow it to the net.',
    drillName: 'Glass, body, T',
    drill:
      'From each side, serve 10 balls at the side glass, 10 at the body and 10 down the middle. Run in and split step after every one. Move on when 8 of the 10 find the target.',
  },
};
