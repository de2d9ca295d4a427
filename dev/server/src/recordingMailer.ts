import type { Mail, Mailer } from '@tanteo/server/mail/types';

/** `code` is set in a sign-in mail. */
type RecordedMail = Mail & { code?: string };

export type RecordingMailer = Mailer & {
  findLatestMail(email: string): RecordedMail | undefined;
};

export function createRecordingMailer(onMail?: (mail: Mail) => void): RecordingMailer {
  const latestMailByRecipient = new Map<string, RecordedMail>();

  return {
    async sendMail(mail) {
      latestMailByRecipient.set(mail.to, { ...mail, code: mail.text.match(/code is (\d+)/)?.[1] });
      onMail?.(mail);
    },
    findLatestMail: (email) => latestMailByRecipient.get(email),
  };
}
