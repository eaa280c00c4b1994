import type { Option } from '@/components/controls/ChoiceField';
import { i18n } from '@/locales/i18n';

export function listResultOptions(): Option<'pass' | 'fail'>[] {
  return [
    { value: 'pass', label: i18n.t('terms.pass'), icon: 'check', tone: 'green' },
    { value: 'fail', label: i18n.t('terms.fail'), icon: 'close', tone: 'red' },
  ];
}

/** Returns null for a choice that is neither a pass nor a failure. */
export function parseResult(choice: string | null): boolean | null {
  return choice === 'pass' || choice === 'fail' ? choice === 'pass' : null;
}
