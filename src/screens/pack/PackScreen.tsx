import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { SearchField } from '@/components/controls/TextField';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CardHeader } from '@/components/layout/Card';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { RewashDialog } from '@/components/packs/RewashDialog';
import { SheetProgress } from '@/components/packs/SheetProgress';
import { TemplatesEmptyState } from '@/components/packs/TemplatesEmptyState';
import { ScanField } from '@/components/scanning/ScanField';
import type { SheetLine } from '@/domain/countSheet';
import type { PackRead } from '@/generated/api';
import { spacing } from '@/theme/tokens';
import { useIsWide } from '@/theme/useTheme';

import { ChecklistRow } from './ChecklistRow';
import { RecentPacks } from './RecentPacks';
import { SourceFields } from './SourceFields';
import { type PackBench, usePackBench } from './usePackBench';
import { type PackForm, usePackForm } from './usePackForm';
import { type TemplateEntry, useTemplateList } from './useTemplateList';
import { WrappedPackDialog } from './WrappedPackDialog';
import { WrappingFields } from './WrappingFields';

function TemplateRow({ entry, onPress }: { entry: TemplateEntry; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { template, itemNames, washedCount } = entry;
  return (
    <ListRow
      title={template.name}
      subtitle={itemNames}
      subtitleLineCount={1}
      trailing={
        washedCount > 0 && (
          <Chip tone="blue" label={t('pack.washedCount', { count: washedCount })} />
        )
      }
      hasChevron
      onPress={onPress}
    />
  );
}

function PackAction({ bench, packForm }: { bench: PackBench; packForm: PackForm }): ReactElement {
  const { t } = useTranslation();
  const { packCount, mutation, submitPacks } = packForm;
  const untickedCount = bench.sheet.lines.length - bench.tickedIndexes.length;
  return (
    <>
      {untickedCount > 0 && (
        <Text variant="small">{t('pack.linesToTick', { count: untickedCount })}</Text>
      )}
      {bench.source === 'washed' && packCount === 0 && (
        <Text variant="small">{t('pack.chooseWashed')}</Text>
      )}
      <MainAction
        mutation={mutation}
        icon="printer-outline"
        label={t('pack.submit', { count: Math.max(1, packCount) })}
        isDisabled={untickedCount > 0 || packCount === 0}
        onPress={submitPacks}
      />
    </>
  );
}

/** One layout shows the templates or the open checklist, so the scan field and its camera stay open. */
export function PackScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [query, setQuery] = useState('');
  const [wrappedPack, setWrappedPack] = useState<PackRead | null>(null);
  const [rewashPack, setRewashPack] = useState<PackRead | null>(null);
  const bench = usePackBench(setWrappedPack);
  const packForm = usePackForm(bench);
  const templateEntries = useTemplateList(bench.washedPacks, query);
  const { revision, sheet, tickedIndexes } = bench;
  const isComplete = tickedIndexes.length === sheet.lines.length;

  function closeChecklist(): void {
    bench.clearBench();
    packForm.clearSetValues();
  }

  return (
    <Screen
      title={t('pack.title')}
      subtitle={t('pack.waiting', { count: bench.washedPacks.length })}
      actions={
        revision && (
          <HeaderAction icon="close" label={t('count.putBack')} onPress={closeChecklist} />
        )
      }
    >
      <ListLayout<SheetLine | TemplateEntry>
        listKey={revision?.id}
        top={
          <ScanField
            placeholder={t('pack.scanPrompt')}
            onScan={bench.scanCode}
            feedback={bench.scanner.feedback}
          />
        }
        header={
          revision ? (
            <CardHeader
              title={revision.name}
              subtitle={t('common.instrumentCount', { count: revision.instrumentCount })}
              badge={revision.isImplant && <Chip tone="amber" label={t('terms.implant')} />}
            />
          ) : (
            <CardHeader
              title={t('pack.sets')}
              action={<SearchField value={query} onChange={setQuery} style={styles.search} />}
            />
          )
        }
        items={revision ? sheet.lines : templateEntries}
        getKey={(item) => ('template' in item ? item.template.id : String(item.itemIndex))}
        renderItem={(item) =>
          'template' in item ? (
            <TemplateRow entry={item} onPress={() => bench.selectTemplate(item.template)} />
          ) : (
            <ChecklistRow line={item} bench={bench} />
          )
        }
        empty={
          query ? (
            <EmptyState icon="magnify" title={t('common.noMatches')} />
          ) : (
            <TemplatesEmptyState />
          )
        }
        leadingForm={
          revision && (
            <>
              {isWide && (
                <SheetProgress
                  label={t('pack.linesTicked')}
                  value={tickedIndexes.length}
                  total={sheet.lines.length}
                  tone={isComplete ? 'green' : 'blue'}
                />
              )}
              <SourceFields bench={bench} packForm={packForm} onRewash={setRewashPack} />
            </>
          )
        }
        form={
          revision ? (
            <WrappingFields bench={bench} packForm={packForm} />
          ) : (
            <RecentPacks onOpen={setWrappedPack} />
          )
        }
        footer={revision && <PackAction bench={bench} packForm={packForm} />}
      />
      {wrappedPack && (
        <WrappedPackDialog
          pack={wrappedPack}
          onClose={() => setWrappedPack(null)}
          onRewash={() => {
            setWrappedPack(null);
            setRewashPack(wrappedPack);
          }}
        />
      )}
      {rewashPack && (
        <RewashDialog
          pack={rewashPack}
          onSaved={() => bench.removePack(rewashPack.barcode)}
          onClose={() => setRewashPack(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { width: '55%', maxWidth: 280, marginVertical: spacing.sm },
});
