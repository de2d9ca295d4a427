export type Mail = { to: string; subject: string; text: string };

export type Mailer = {
  /** Resolves once the mail server has accepted `mail`. May throw `RecipientRejectedError`. */
  sendMail(mail: Mail): Promise<void>;
};
