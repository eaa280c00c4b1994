import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { QueryPlaceholder } from '@/components/feedback/QueryState';
import { Card, CardHeader } from '@/components/layout/Card';
import type { PagedQuery } from '@/state/pagedQuery';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface HistoryCardProps<Item> {
  title: string;
  action: ButtonProps | false;
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  emptyText?: string;
  /** Rows above the history. */
  children?: ReactNode;
}

/** A machine's latest records of one kind, with older ones on request. */
export function HistoryCard<Item extends { id: string }>(
  props: HistoryCardProps<Item>,
): ReactElement {
  const { title, action, query, renderItem, emptyText, children } = props;
  const { t } = useTranslation();
  const dividerStyle = { borderTopWidth: 1, borderColor: useTheme().colors.divider };
  return (
    <Card isFlush>
      <CardHeader title={title} action={action && <Button variant="link" {...action} />} />
      {children}
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data?.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {query.data?.length === 0 && emptyText ? (
        <View style={[dividerStyle, styles.empty]}>
          <Text variant="small">{emptyText}</Text>
        </View>
      ) : null}
      {query.hasMore && (
        <View style={dividerStyle}>
          <Button variant="link" label={t('equipment.showMore')} onPress={query.loadMore} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ empty: { padding: spacing.lg } });
