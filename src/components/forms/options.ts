/** The options that the selects and choices of several screens share. */
import type { Option } from '@/components/controls/ChoiceField';
import type { DepartmentRead, MaterialRead } from '@/generated/api';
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

export function buildDepartmentOption({ id, name, isExternalClient }: DepartmentRead): Option {
  const description = isExternalClient ? i18n.t('terms.externalClient') : undefined;
  return { value: id, label: name, description };
}

export function buildMaterialOption({ id, name, shelfLifeDays }: MaterialRead): Option {
  return { value: id, label: name, description: i18n.t('common.days', { count: shelfLifeDays }) };
}
