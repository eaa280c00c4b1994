import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { SearchField } from '@/components/controls/TextField';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow, type ListRowProps } from '@/components/layout/ListRow';
import { filterBySearch, sortByName } from '@/domain/search';

export interface ListedRecord {
  id: string;
  active: boolean;
}

export interface RecordRow extends Pick<ListRowProps, 'title' | 'leading' | 'trailing' | 'action'> {
  subtitle: string;
}

export interface RecordListProps<Item extends ListedRecord> {
  records: readonly Item[];
  /** The search covers the row's title and subtitle. */
  describeRecord(record: Item): RecordRow;
  /** Shown while there are no records. */
  empty: ReactNode;
  notice?: ReactNode;
  /** In the right pane on a tablet, and below the list on a phone. */
  side?: ReactNode;
  selectedId?: string;
  onSelect(record: Item): void;
}

/** A searchable list by name, with deactivated records at its end. */
export function RecordList<Item extends ListedRecord>(props: RecordListProps<Item>): ReactElement {
  const { records, describeRecord, empty, notice, side, selectedId, onSelect } = props;
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const entries = useMemo(() => {
    const described = records.map((record) => {
      const row = describeRecord(record);
      return { name: row.title, record, row };
    });
    const sorted = sortByName(described, i18n.language);
    return [
      ...sorted.filter(({ record }) => record.active),
      ...sorted.filter(({ record }) => !record.active),
    ];
  }, [records, describeRecord, i18n.language]);
  const inactiveChip = <Chip tone="neutral" icon="cancel" label={t('admin.inactive')} />;
  return (
    <ListLayout
      top={
        records.length > 0 && (
          <>
            <SearchField value={query} onChange={setQuery} />
            {notice}
          </>
        )
      }
      items={filterBySearch(entries, query, ({ row }) => `${row.title} ${row.subtitle}`)}
      form={side}
      getKey={({ record }) => record.id}
      empty={
        records.length === 0 ? empty : <EmptyState icon="magnify" title={t('common.noMatches')} />
      }
      renderItem={({ record, row }) => (
        <ListRow
          {...row}
          trailing={record.active ? row.trailing : inactiveChip}
          isSelected={record.id === selectedId}
          hasChevron={!row.action}
          onPress={() => onSelect(record)}
        />
      )}
    />
  );
}
