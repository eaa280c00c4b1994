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

interface PickerDialogProps<Item> {
  title: string;
  items: readonly Item[];
  getKey(item: Item): string;
  getSearchText(item: Item): string;
  renderItem(item: Item): ReactElement;
  onClose(): void;
  emptyTitle?: string;
  footer?: ReactNode;
}

/** A list to pick from, with a search field once it is too long to see at a glance. */
export function PickerDialog<Item>(props: PickerDialogProps<Item>): ReactElement {
  const { title, items, getKey, getSearchText, renderItem, onClose, emptyTitle, footer } = props;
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
    <Dialog title={title} onClose={onClose} footer={footer} isFlush>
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
    </Dialog>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
