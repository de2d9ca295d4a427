import { ApiError } from '../http/ApiError';
import type { Mail, Mailer } from './types';

export async function deliverMail(mailer: Mailer, mail: Mail): Promise<void> {
  try {
    await mailer.sendMail(mail);
  } catch (cause) {
    throw new ApiError('mail_unavailable', 'The mail server did not accept the message', { cause });
  }
}
