import { Fragment, type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { DiscardDialog, DiscardGuard } from '@/components/forms/DiscardGuard';
import { Dialog } from '@/components/layout/Dialog';
import { FormPane, usePagePadding } from '@/components/layout/panes';
import { Row, Stack } from '@/components/layout/Stack';
import { spacing } from '@/theme/tokens';
import { useIsWide } from '@/theme/useTheme';

import { type ListedRecord, RecordList, type RecordListProps } from './RecordList';
import { SaveAction } from './SaveAction';
import type { RecordSaving } from './useRecordForm';
import type { RecordSelection } from './useRecordSelection';

interface RecordBrowserProps<Item extends ListedRecord> extends Omit<
  RecordListProps<Item>,
  'selectedId' | 'onSelect'
> {
  selection: RecordSelection;
  /** Returns an `EditorFrame`. `record` is undefined for a new one. */
  renderEditor(record: Item | undefined): ReactNode;
}

/** A list with the selected record's editor: beside it on a tablet, and over it on a phone. */
export function RecordBrowser<Item extends ListedRecord>({
  selection,
  renderEditor,
  ...list
}: RecordBrowserProps<Item>): ReactElement {
  const record = list.records.find(({ id }) => id === selection.target);
  return (
    <Row gap="none" align="stretch" isFlexible>
      <Stack gap="none" isFlexible>
        <RecordList
          {...list}
          selectedId={record?.id}
          onSelect={({ id }) => selection.selectTarget(id)}
        />
      </Stack>
      {selection.target && <Fragment key={selection.target}>{renderEditor(record)}</Fragment>}
      <DiscardGuard hasChanges={selection.hasChanges} />
      {selection.isAskingToDiscard && (
        <DiscardDialog onDiscard={selection.confirmDiscard} onClose={selection.cancelDiscard} />
      )}
    </Row>
  );
}

interface EditorFrameProps {
  title: string;
  saveLabel: string;
  selection: RecordSelection;
  saving: RecordSaving;
  children: ReactNode;
}

export function EditorFrame(props: EditorFrameProps): ReactElement {
  const { title, saveLabel, selection, saving, children } = props;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const pagePadding = usePagePadding();
  const { setHasChanges } = selection;
  useEffect(() => setHasChanges(saving.hasChanges), [setHasChanges, saving.hasChanges]);
  const closeEditor = () => selection.selectTarget(null);
  const footer = <SaveAction label={saveLabel} saving={saving} />;
  if (!isWide) {
    return (
      <Dialog title={title} isForm={saving.hasChanges} onClose={closeEditor} footer={footer}>
        {children}
      </Dialog>
    );
  }
  return (
    <Row align="stretch" style={[pagePadding, styles.pane]}>
      <FormPane footer={footer} style={styles.form}>
        <Row style={styles.header}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={closeEditor} />
        </Row>
        {children}
      </FormPane>
    </Row>
  );
}

const styles = StyleSheet.create({
  pane: { paddingLeft: 0, marginLeft: -spacing.sm },
  form: { maxWidth: '100%' },
  header: { margin: -spacing.sm, marginLeft: 0 },
  title: { flex: 1 },
});
