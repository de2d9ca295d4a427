import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type VerifyRequest,
} from '@tanteo/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { deliverMail } from '../mail/deliverMail';
import { buildSignInMail } from '../mail/messages';
import type { SignInCode } from './types';

const MAX_FAILED_ATTEMPT_COUNT = 5;
const CODE_RETENTION_HOURS = 24;
const CODE_LIMITS = [
  { windowHours: 1, maxCodeCount: 5 },
  { windowHours: CODE_RETENTION_HOURS, maxCodeCount: 10 },
];

function computeHmac(authSecret: string, ...values: string[]): string {
  return createHmac('sha256', authSecret).update(values.join('\n')).digest('hex');
}

function assertWithinCodeLimits(previousCodes: SignInCode[], now: Date): void {
  for (const { windowHours, maxCodeCount } of CODE_LIMITS) {
    const windowStart = subHours(now, windowHours);
    if (previousCodes.filter(({ createdAt }) => createdAt > windowStart).length >= maxCodeCount) {
      const message = `email has reached its limit of ${maxCodeCount} codes in ${windowHours} h`;
      throw new ApiError('code_limit_reached', message);
    }
  }
}

function isRedeemable(code: SignInCode, now: Date): boolean {
  return (
    code.status === 'sent' &&
    code.failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT &&
    now < addMinutes(code.createdAt, SIGN_IN_CODE_LIFETIME_MINUTES)
  );
}

export async function sendSignInCode(dependencies: Dependencies, email: string): Promise<void> {
  const { storage, mailer, getNow, authSecret } = dependencies;
  const now = getNow();
  const emailHash = computeHmac(authSecret, email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

  await storage.signInCodes.deleteCreatedBefore(subHours(now, CODE_RETENTION_HOURS));
  const storedCode = await storage.runTransaction(async ({ signInCodes }) => {
    assertWithinCodeLimits(await signInCodes.lockByEmailHash(emailHash), now);
    return signInCodes.insert({
      emailHash,
      codeHash: computeHmac(authSecret, email, code),
      status: 'sending',
      failedAttemptCount: 0,
      createdAt: now,
    });
  });

  // An undelivered code does not count against the limits, so it must never have been redeemable.
  try {
    await deliverMail(mailer, buildSignInMail(email, code));
  } catch (error) {
    await storage.signInCodes.delete(storedCode.id);
    throw error;
  }
  await storage.signInCodes.update(storedCode.id, { status: 'sent' });
}

export async function redeemSignInCode(
  { storage, getNow, authSecret }: Dependencies,
  { email, code }: VerifyRequest,
): Promise<void> {
  // Throwing inside the transaction would roll back the count of failed attempts.
  const isAccepted = await storage.runTransaction(async ({ signInCodes }) => {
    const codes = await signInCodes.lockByEmailHash(computeHmac(authSecret, email));
    const latestCode = codes.find(({ status }) => status !== 'sending');
    if (!latestCode || !isRedeemable(latestCode, getNow())) {
      return false;
    }
    const codeHash = computeHmac(authSecret, email, code);
    const isMatch = timingSafeEqual(Buffer.from(codeHash), Buffer.from(latestCode.codeHash));
    await signInCodes.update(
      latestCode.id,
      isMatch ? { status: 'used' } : { failedAttemptCount: latestCode.failedAttemptCount + 1 },
    );
    return isMatch;
  });

  if (!isAccepted) {
    throw new ApiError('invalid_code', 'code is wrong, expired or already used');
  }
}
