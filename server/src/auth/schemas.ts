import { z } from 'zod';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../../core/limits.ts';
import { planSchema } from '../billing/schemas.ts';
import { EDITIONS } from '../configuration.ts';
import { emailSchema, textSchema, timestampSchema } from '../http/common-schemas.ts';

const MAX_DEVICE_NAME_LENGTH = 255;

export const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);
export const displayNameSchema = textSchema.trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);
export const deviceNameSchema = textSchema
  .max(MAX_DEVICE_NAME_LENGTH)
  .optional()
  .meta({ description: 'Identifies the new session in the list of sessions.' });

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    isEmailVerified: z.boolean(),
    hasPassword: z.boolean(),
    planId: z.string(),
    plan: planSchema,
    planExpiresAt: timestampSchema.nullable(),
    creditMinutes: z.int(),
    balanceCents: z.int(),
    freeTrialGranted: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
  deviceName: deviceNameSchema,
});
export type SignUpInput = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  verificationCode: z
    .string()
    .optional()
    .meta({ description: 'The emailed code, after an email_not_verified error.' }),
  deviceName: deviceNameSchema,
});
export type SignInInput = z.infer<typeof signInSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z.string(),
  password: newPasswordSchema,
  deviceName: deviceNameSchema,
});
export type PasswordResetInput = z.infer<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChangeInput = z.infer<typeof passwordChangeSchema>;

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema, edition: z.enum(EDITIONS) })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.infer<typeof signInResultSchema>;

export const sessionSummarySchema = z
  .object({
    id: z.uuid(),
    deviceName: z.string().nullable(),
    isCurrent: z.boolean(),
    lastUsedAt: timestampSchema.meta({ description: 'Updated at most once an hour.' }),
  })
  .meta({ id: 'SessionSummary' });
export type SessionSummary = z.infer<typeof sessionSummarySchema>;
