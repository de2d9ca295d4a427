import type { SessionRepository, SignInCodeRepository, UserRepository } from './auth/types';
import type { BookingRepository } from './bookings/types';
import type { ClubRepository, CourtRepository, SlotTemplateRepository } from './clubs/types';
import type { Mailer } from './mail/types';
import type { PostalCodeRepository } from './postalCodes/types';

export type Repositories = {
  users: UserRepository;
  signInCodes: SignInCodeRepository;
  sessions: SessionRepository;
  clubs: ClubRepository;
  courts: CourtRepository;
  slotTemplates: SlotTemplateRepository;
  bookings: BookingRepository;
  postalCodes: PostalCodeRepository;
};

export type Storage = Repositories & {
  /** Locks taken by `work` last until it settles. Lock users before clubs. */
  runTransaction<Result>(work: (repositories: Repositories) => Promise<Result>): Promise<Result>;
  checkConnection(): Promise<void>;
  /** Whether a repository threw `error` because the storage is unreachable or overloaded. */
  isOutageError(error: unknown): boolean;
  close(): Promise<void>;
};

export type Dependencies = {
  storage: Storage;
  mailer: Mailer;
  getNow: () => Date;
  authSecret: string;
};
