import { z } from 'zod';

import { requireEmail, requireText } from '@/domain/fields';
import { newPasswordSchema, requirePassword } from '@/domain/passwords';
import { LIMITS } from '@/generated/rules';
import { i18n } from '@/locales/i18n';
import { normalizeServerUrl } from '@/security/serverUrl';

const serverUrlField = z.string().transform((text, context) => {
  const serverUrl = normalizeServerUrl(text);
  if (!serverUrl) context.addIssue(i18n.t('signIn.serverAddressInvalid'));
  return serverUrl ?? z.NEVER;
});

/** The fields that every step has, and hands on to the next. */
export const identitySchema = z.object({ serverUrl: serverUrlField, email: requireEmail() });

export const signInSchema = identitySchema.extend({ password: requirePassword() });

export const accessCodeSchema = newPasswordSchema.safeExtend({
  ...identitySchema.shape,
  code: requireText(LIMITS.maxCodeLength),
});

export type Identity = z.input<typeof identitySchema>;
export type StepName = 'password' | 'accessCode' | 'resetRequest' | 'mailedCode';

export interface StepProps {
  identity: Identity;
  onOpenStep(name: StepName, identity: Identity): void;
}
