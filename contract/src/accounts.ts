import { z } from 'zod';

import { emailSchema, idSchema } from './fields';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** Response of `GET /account` and `POST /club/transfer`. `club` is null for a player. */
export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: z.enum(['player', 'manager']),
  club: z.object({ id: idSchema, name: z.string() }).nullable(),
});
export type Account = z.infer<typeof accountSchema>;

/** Body of `POST /auth/code`. */
export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Body of `POST /auth/verify`. */
export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
      `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`,
    ),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

/** Response of `POST /auth/verify`. */
export const verifyResponseSchema = z.object({ token: z.string(), user: accountSchema });
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
