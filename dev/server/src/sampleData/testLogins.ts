/** These accounts sign in like any other: with a random code, which the dev mailer prints. */
export const TEST_LOGINS = {
  /** Has one upcoming, one played and one club-cancelled booking. */
  player: 'ana@tanteo.test',
  /** Has no bookings. */
  secondPlayer: 'bruno@tanteo.test',
  /** Manages Pádel La Bandeja. */
  manager: 'manager@tanteo.test',
};
