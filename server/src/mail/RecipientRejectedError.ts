/** The mail server refuses the recipient permanently, so a retry would fail too. */
export class RecipientRejectedError extends Error {
  constructor(cause: unknown) {
    super('The mail server rejected the recipient', { cause });
  }
}
