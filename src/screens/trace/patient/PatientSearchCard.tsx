import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { FormDateField, FormTextField } from '@/components/forms/FormFields';
import { Card } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';

import { patientSearchSchema } from './patientSearchSchema';

type SearchForm = UseFormReturn<
  z.input<typeof patientSearchSchema>,
  unknown,
  z.output<typeof patientSearchSchema>
>;

/** The screen owns the form, because the card moves to another column when the tablet rotates. */
export function usePatientSearchForm(): SearchForm {
  return useForm({
    resolver: zodResolver(patientSearchSchema),
    defaultValues: { ref: '', from: '', to: '' },
  });
}

export function PatientSearchCard({ form }: { form: SearchForm }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, resetField } = form;
  const hasDate = useWatch({ control, name: ['from', 'to'] }).some(Boolean);
  const submitSearch = handleSubmit((filters) => navigation.navigate('PatientTrace', filters));

  function clearDates(): void {
    resetField('from');
    resetField('to');
  }

  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading" role="heading">
          {t('trace.patient.searchTitle')}
        </Text>
        <Text variant="small">{t('trace.patient.searchHint')}</Text>
      </Stack>
      <FormTextField
        control={control}
        name="ref"
        label={t('trace.patient.ref')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => submitSearch()}
      />
      <Row gap="sm" align="flex-start" isWrapping>
        {(['from', 'to'] as const).map((name) => (
          <FormDateField
            key={name}
            control={control}
            name={name}
            label={t(`trace.history.${name}`)}
            placeholder={t('trace.history.anyDate')}
            style={styles.date}
          />
        ))}
      </Row>
      {hasDate && (
        <Button variant="link" label={t('trace.patient.clearDates')} onPress={clearDates} />
      )}
      <Button variant="primary" icon="magnify" label={t('common.search')} onPress={submitSearch} />
    </Card>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 150 } });
