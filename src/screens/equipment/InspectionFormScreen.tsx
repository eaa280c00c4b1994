import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import type { Option } from '@/components/controls/ChoiceField';
import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormChoiceField, FormNoteField } from '@/components/forms/FormFields';
import { listResultOptions } from '@/components/forms/options';
import { useSaveEffect } from '@/components/forms/useSaveEffect';
import { Card, CardHeader } from '@/components/layout/Card';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { AttachmentField } from '@/components/media/AttachmentField';
import type { ScreenProps } from '@/config/routes';
import type { ChecklistResult, InspectionInput } from '@/generated/api';
import { INSPECTION_CHECKLISTS } from '@/generated/rules';
import type { Attachment } from '@/lib/sync/entries';
import { useSendWithClientId } from '@/state/clientIds';
import { useRecorder, useServerMutation } from '@/state/mutations';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { inspectionSchema } from './schemas';

export function InspectionFormScreen({ route }: ScreenProps<'InspectionForm'>): ReactElement {
  const { equipment } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const recorder = useRecorder();
  const sendWithClientId = useSendWithClientId();
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(inspectionSchema),
    defaultValues: {
      checklist: INSPECTION_CHECKLISTS[equipment.kind].map((item) => ({ item, result: '' })),
      notes: '',
    },
  });
  const lines = useWatch({ control, name: 'checklist' });
  const answeredCount = lines.filter(({ result }) => result).length;
  const hasFailure = lines.some(({ result }) => result === 'fail');
  const save = useServerMutation((values: Omit<InspectionInput, 'clientId'>, api) =>
    sendWithClientId(values, async (body) => {
      const path = { equipment_id: equipment.id };
      await api.post('/equipment/{equipment_id}/inspections', { path, body });
      await recorder.recordMedia({ ownerType: 'inspection', ownerId: body.clientId }, attachments);
    }),
  );
  useSaveEffect(save, t('equipment.inspection.saved'), navigation.goBack);

  const options: Option<ChecklistResult>[] = [
    ...listResultOptions(),
    { value: 'not_applicable', label: t('equipment.inspection.notApplicable'), tone: 'neutral' },
  ];

  function passRemainingLines(): void {
    const setOptions = { shouldDirty: true, shouldValidate: true };
    lines.forEach(({ result }, index) => {
      if (!result) setValue(`checklist.${index}.result`, 'pass', setOptions);
    });
  }

  return (
    <Screen title={t('equipment.inspection.formTitle')} subtitle={equipment.name}>
      <PageLayout
        side={
          <Card>
            {hasFailure && (
              <Banner
                tone="amber"
                message={t('equipment.inspection.failureWarning', { name: equipment.name })}
              />
            )}
            <FormNoteField
              control={control}
              name="notes"
              label={t('equipment.inspection.notes')}
              suggestions={Object.values(
                t('equipment.inspection.suggestions', { returnObjects: true }),
              )}
            />
            <AttachmentField value={attachments} onChange={setAttachments} />
          </Card>
        }
        footer={
          <>
            {formState.isSubmitted && !formState.isValid && (
              <Text variant="small" color="danger" role="alert">
                {formState.errors.notes?.message ?? t('equipment.errors.checklist_incomplete')}
              </Text>
            )}
            <MainAction
              label={t(
                hasFailure ? 'equipment.inspection.saveFailed' : 'equipment.inspection.save',
              )}
              mutation={save}
              onPress={handleSubmit((values) => save.mutate(values))}
            />
          </>
        }
      >
        <Card isFlush>
          <CardHeader
            title={t('equipment.inspection.checklist')}
            subtitle={t('equipment.inspection.progress', {
              answered: answeredCount,
              total: lines.length,
            })}
            action={
              answeredCount < lines.length && (
                <Button
                  variant="link"
                  icon="check-all"
                  label={t(
                    answeredCount
                      ? 'equipment.inspection.passRest'
                      : 'equipment.inspection.passAll',
                  )}
                  onPress={passRemainingLines}
                />
              )
            }
          />
          {lines.map(({ item }, index) => (
            <Row key={item} isWrapping style={[styles.line, { borderColor: colors.divider }]}>
              <Text style={styles.item}>{t(`equipment.checklist.${item}`)}</Text>
              <FormChoiceField
                control={control}
                name={`checklist.${index}.result`}
                label={t(`equipment.checklist.${item}`)}
                isLabelHidden
                options={options}
                style={styles.choices}
              />
            </Row>
          ))}
        </Card>
      </PageLayout>
      <DiscardGuard hasChanges={(formState.isDirty || attachments.length > 0) && !save.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: {
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
  item: { flexGrow: 100, flexShrink: 1, flexBasis: 220 },
  choices: { flexGrow: 1, maxWidth: '100%' },
});
