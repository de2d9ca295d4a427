/** The first element of the key of `GET /account`. The second is the account's id. */
export const ACCOUNT_QUERY_NAME = 'account';
