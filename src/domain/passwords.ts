import { z } from 'zod';

import { LIMITS } from '@/generated/rules';
import { i18n } from '@/locales/i18n';

const { minPasswordLength: min, maxPasswordLength: max } = LIMITS;

/** The fields of `NewPasswordFields`. A form extends it with its own. */
export const newPasswordSchema = z
  .object({
    newPassword: z
      .string()
      .min(min, { error: () => i18n.t('account.passwordHint', { min }) })
      .max(max, { error: () => i18n.t('validation.tooLong', { max }) }),
    repeatedPassword: z.string(),
  })
  .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
    path: ['repeatedPassword'],
    error: () => i18n.t('account.passwordsDiffer'),
  });

/** A password is never trimmed. */
export function requirePassword(): z.ZodType<string, string> {
  return z.string().min(1, { error: () => i18n.t('validation.required') });
}
