import { z } from 'zod';

import { requireEmail } from '@/domain/fields';
import { i18n } from '@/locales/i18n';
import { normalizeServerUrl } from '@/security/serverUrl';

export const serverUrlField = z.string().transform((text, context) => {
  const serverUrl = normalizeServerUrl(text);
  if (!serverUrl) context.addIssue(i18n.t('signIn.serverAddressInvalid'));
  return serverUrl ?? z.NEVER;
});

export const signInSchema = z.object({
  serverUrl: serverUrlField,
  email: requireEmail(),
  password: z.string().min(1, { error: () => i18n.t('validation.required') }),
});

export type SignInValues = z.output<typeof signInSchema>;
