import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormChoiceField, FormSelectField, FormTextField } from '@/components/forms/FormFields';
import { useSaveEffect } from '@/components/forms/useSaveEffect';
import { Card, DetailRow } from '@/components/layout/Card';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { requireChoice, requireText } from '@/domain/fields';
import type { CenterSettings, CenterType, Language } from '@/generated/api';
import { i18n, LANGUAGES } from '@/locales/i18n';
import { useCenterSettings } from '@/state/centerSettings';

import { SaveAction } from '../records/SaveAction';
import { useRecordForm } from '../records/useRecordForm';

const CENTER_TYPES = ['hospital', 'third_party'] as const;

const centerSchema = z.object({
  name: requireText(),
  type: requireChoice<CenterType>(),
  language: requireChoice<Language>(),
  timeZone: requireChoice(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, { error: () => i18n.t('admin.settings.currencyHint') }),
});

export function CenterSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCenterSettings();
  return (
    <Screen title={t('admin.page.CenterSettings')} subtitle={t('admin.pageHint.CenterSettings')}>
      {query.data && query.isFetchedAfterMount ? (
        <SettingsForm settings={query.data} notice={<CachedNotice query={query} />} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

function SettingsForm(props: { settings: CenterSettings; notice: ReactElement }): ReactElement {
  const { center, hasRecords, timeZones } = props.settings;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, saving } = useRecordForm({
    schema: centerSchema,
    storedValues: center,
    storedVersion: center.version,
    save: (values, version, api) => api.put('/center', { body: { ...values, version } }),
  });
  useSaveEffect(saving, t('common.saved'), navigation.goBack);
  const { control } = form;
  return (
    <PageLayout isForm footer={<SaveAction label={t('admin.settings.save')} saving={saving} />}>
      {props.notice}
      <Card>
        <FormTextField control={control} name="name" label={t('admin.field.name')} />
        <FormChoiceField
          control={control}
          name="type"
          label={t('admin.field.type')}
          options={CENTER_TYPES.map((value) => ({ value, label: t(`admin.centerType.${value}`) }))}
        />
        <FormChoiceField
          control={control}
          name="language"
          label={t('admin.field.language')}
          hint={t('admin.settings.languageHint')}
          options={LANGUAGES.map((value) => ({ value, label: t(`account.languageName.${value}`) }))}
        />
      </Card>
      <Card>
        <Text variant="heading" role="heading">
          {t('admin.settings.timeAndMoney')}
        </Text>
        {hasRecords ? (
          <>
            <DetailRow label={t('admin.field.timeZone')}>{center.timeZone}</DetailRow>
            <DetailRow label={t('admin.field.currency')}>{center.currency}</DetailRow>
            <Banner tone="neutral" icon="lock-outline" message={t('admin.settings.locked')} />
          </>
        ) : (
          <>
            <FormSelectField
              control={control}
              name="timeZone"
              label={t('admin.field.timeZone')}
              options={timeZones.map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
            />
            <FormTextField
              control={control}
              name="currency"
              label={t('admin.field.currency')}
              hint={t('admin.settings.currencyHint')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <Banner tone="blue" message={t('admin.settings.lockWarning')} />
          </>
        )}
      </Card>
      <DiscardGuard hasChanges={saving.hasChanges} />
    </PageLayout>
  );
}
