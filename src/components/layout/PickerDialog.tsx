import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { filterBySearch } from '@/domain/search';
import { spacing } from '@/theme/tokens';

import { Dialog } from './Dialog';
import { SearchField } from '../controls/TextField';
import { EmptyState } from '../feedback/EmptyState';

const MAX_VISIBLE_ROWS = 7;
const MIN_VISIBLE_ROWS = 3;
const ROW_HEIGHT = 62;

interface PickerListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  getSearchText(item: Item): string;
  renderItem(item: Item): ReactElement;
  emptyTitle?: string;
}

interface PickerDialogProps<Item> extends PickerListProps<Item> {
  title: string;
  onClose(): void;
  footer?: ReactNode;
}

/**
 * Holds the query inside the dialog's portal. A value from outside reaches the input one render
 * late, which on a device moves the cursor and cancels the composition of Chinese text.
 */
function PickerList<Item>(props: PickerListProps<Item>): ReactElement {
  const { items, getKey, getSearchText, renderItem, emptyTitle } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // The size is fixed on opening, so that rows do not move under a finger as items leave.
  const [initialCount] = useState(items.length);
  const matches = useMemo(
    () => filterBySearch(items, query, getSearchText),
    [items, query, getSearchText],
  );
  const rowCount = Math.min(MAX_VISIBLE_ROWS, initialCount || MIN_VISIBLE_ROWS);
  return (
    <>
      {initialCount > MAX_VISIBLE_ROWS && (
        <SearchField value={query} onChange={setQuery} style={styles.search} />
      )}
      <View style={{ height: rowCount * ROW_HEIGHT, flexShrink: 1 }}>
        <FlashList
          data={matches}
          keyExtractor={getKey}
          renderItem={({ item }) => renderItem(item)}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <EmptyState icon="magnify" title={(!query && emptyTitle) || t('common.noMatches')} />
          }
        />
      </View>
    </>
  );
}

/** A list to pick from, with a search field once it is too long to see at a glance. */
export function PickerDialog<Item>(props: PickerDialogProps<Item>): ReactElement {
  const { title, onClose, footer, ...list } = props;
  return (
    <Dialog title={title} onClose={onClose} footer={footer} isFlush>
      <PickerList {...list} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
