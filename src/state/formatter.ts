import { useTranslation } from 'react-i18next';

import { Formatter } from '@/domain/formatter';
import type { CenterRead, Language } from '@/generated/api';
import { useSession } from '@/security/useSession';

const formatters = new Map<string, Formatter>();

/** Building `Intl` formats is slow on Hermes, so all components share one formatter. */
function getFormatter(language: Language, { timeZone, currency }: CenterRead): Formatter {
  const key = `${language}|${timeZone}|${currency}`;
  const formatter = formatters.get(key) ?? new Formatter(language, timeZone, currency);
  formatters.set(key, formatter);
  return formatter;
}

export function useFormatter(): Formatter {
  const language = useTranslation().i18n.language === 'zh' ? 'zh' : 'en';
  return getFormatter(language, useSession().user.center);
}
