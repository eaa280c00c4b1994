import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ChoiceField } from '@/components/controls/ChoiceField';
import { IconTile } from '@/components/controls/Icon';
import { SelectField } from '@/components/controls/SelectField';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { buildMaterialOption } from '@/components/forms/options';
import { Row, Stack } from '@/components/layout/Stack';
import type { ImportPreview } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import { useFormatter } from '@/state/formatter';
import { useSpreadsheetSharing } from '@/state/spreadsheets';
import { useActiveRecords } from '@/state/workingSet';

import type { ImportFlow } from './useImport';

const KINDS = ['departments', 'templates'] as const;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export function ImportForm({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { kind, previewing, applying, isBusy } = flow;
  const file = previewing.variables?.file;
  const preview = applying.isSuccess ? undefined : previewing.data;
  return (
    <>
      <ChoiceField
        label={t('imports.kindLabel')}
        options={KINDS.map((value) => ({
          value,
          label: t(`imports.kind.${value}`),
          isDisabled: isBusy,
        }))}
        value={kind}
        onChange={flow.changeKind}
      />
      {file && (
        <Row>
          <IconTile icon="file-excel-outline" tone="green" />
          <Text variant="smallStrong" numberOfLines={2} style={styles.fileName}>
            {file.name}
          </Text>
          <Button
            variant="link"
            label={t('imports.changeFile')}
            isDisabled={isBusy}
            onPress={flow.pickFile}
          />
        </Row>
      )}
      {preview?.needsDefaultMaterial && <DefaultMaterialField flow={flow} />}
      {preview && <PreviewNotes preview={preview} />}
      {!preview && !isBusy && (
        <>
          <DownloadButton flow={flow} file="sample" />
          <DownloadButton flow={flow} file="export" />
          <Text variant="small">
            {t('imports.limits', {
              megabytes: LIMITS.maxImportBytes / BYTES_PER_MEGABYTE,
              rows: formatter.formatNumber(LIMITS.maxImportRows),
            })}
          </Text>
        </>
      )}
    </>
  );
}

function DownloadButton({
  flow: { kind },
  file,
}: {
  flow: ImportFlow;
  file: 'sample' | 'export';
}): ReactElement {
  const { t } = useTranslation();
  const sharing = useSpreadsheetSharing();
  const title = t(`imports.${file}.fileName`, { kind: t(`imports.kind.${kind}`) });
  return (
    <Button
      icon={file === 'sample' ? 'file-download-outline' : 'export-variant'}
      label={t(`imports.${file}.${kind}`)}
      isBusy={sharing.isPending}
      onPress={() => sharing.mutate({ path: `/imports/${kind}/${file}`, title })}
    />
  );
}

function DefaultMaterialField({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const materials = useActiveRecords('materials');
  if (materials.length === 0) {
    const action = {
      label: t('imports.addMaterial'),
      onPress: () => navigation.navigate('Materials'),
    };
    return (
      <Stack gap="sm">
        <Banner tone="amber" message={t('imports.noMaterials')} />
        <Button {...action} />
      </Stack>
    );
  }
  return (
    <SelectField
      label={t('imports.field.material')}
      hint={t('imports.defaultMaterialHint')}
      options={materials.map(buildMaterialOption)}
      value={flow.previewing.variables?.defaultMaterialId ?? ''}
      onChange={flow.changeDefaultMaterial}
    />
  );
}

function PreviewNotes({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const materials = preview.newMaterials.map(
    ({ name, shelfLifeDays }) => `${name} (${t('common.days', { count: shelfLifeDays })})`,
  );
  const notes = [
    { title: t('imports.newMaterials'), names: materials, tone: 'blue' },
    { title: t('imports.ignoredSheets'), names: preview.ignoredSheets, tone: 'amber' },
    { title: t('imports.ignoredColumns'), names: preview.ignoredColumns, tone: 'amber' },
  ] as const;
  return (
    <>
      {notes
        .filter(({ names }) => names.length > 0)
        .map(({ title, names, tone }) => (
          <Banner
            key={title}
            tone={tone}
            title={title}
            message={names.join(t('imports.separator'))}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({ fileName: { flex: 1 } });
