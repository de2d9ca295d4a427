export type User = { id: string; email: string };

export type UserRepository = {
  /** Also locks the user. */
  findOrCreate(email: string): Promise<User>;
  lockById(userId: string): Promise<User | undefined>;
  lockByEmail(email: string): Promise<User | undefined>;
  /** Also deletes the user's sessions and clears `userId` on the user's bookings. */
  delete(userId: string): Promise<void>;
};

export type SignInCode = {
  id: number;
  emailHash: string;
  codeHash: string;
  status: 'sending' | 'sent' | 'used';
  failedAttemptCount: number;
  createdAt: Date;
};

export type SignInCodeRepository = {
  /** Locks the address, even if it has no codes, and returns its codes, newest first. */
  lockByEmailHash(emailHash: string): Promise<SignInCode[]>;
  insert(code: Omit<SignInCode, 'id'>): Promise<SignInCode>;
  update(codeId: number, changes: Partial<Omit<SignInCode, 'id'>>): Promise<void>;
  delete(codeId: number): Promise<void>;
  deleteCreatedBefore(cutoff: Date): Promise<void>;
};

export type Session = { tokenHash: string; userId: string; expiresAt: Date };

export type SessionRepository = {
  insert(session: Session): Promise<void>;
  /** Finds the user of a session that expires after `now`. */
  findUser(tokenHash: string, now: Date): Promise<User | undefined>;
  delete(tokenHash: string): Promise<void>;
  deleteExpired(now: Date): Promise<void>;
};
