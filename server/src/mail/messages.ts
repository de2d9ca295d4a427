import { type Booking, SIGN_IN_CODE_LIFETIME_MINUTES } from '@tanteo/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Mail } from './types';

export function buildSignInMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Tanteo sign-in code',
    text: [
      `Your Tanteo sign-in code is ${code}.`,
      `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export function buildCancellationMail(to: string, booking: Booking, reason: string): Mail {
  const day = format(parseISO(booking.localDate), 'EEEE d MMMM');
  const hours = `${booking.localStartTime}–${booking.localEndTime}`;
  return {
    to,
    subject: 'The club cancelled your padel booking',
    text: [
      `${booking.clubName} cancelled your booking of ${booking.courtName} on ${day}, ${hours}.`,
      `Reason: ${reason}`,
      'Open Tanteo to pick another time.',
    ].join('\n\n'),
  };
}
