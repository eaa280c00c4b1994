import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { useIsWide, useTheme } from '@/theme/useTheme';

import { Card } from './Card';
import { FormPane, PinnedFooter, usePagePadding } from './panes';
import { RevealFormContext } from './RevealFormContext';
import { Row, Stack } from './Stack';

interface ListLayoutProps<Item> {
  /** Always in view above the list: the scan field, a search field or filters. */
  top?: ReactNode;
  /** The list's `CardHeader`. */
  header?: ReactNode;
  /** A change of it scrolls the list back to its start. */
  listKey?: string;
  items: readonly Item[];
  getKey(item: Item, index: number): string;
  renderItem(item: Item, index: number): ReactElement;
  /** Shown in place of the rows when there are none. */
  empty?: ReactNode;
  onEndReached?(): void;
  /** Fields that come first: above `form` on a tablet, and above the list on a phone. */
  leadingForm?: ReactNode;
  /** In the right pane on a tablet, and below the list on a phone. */
  form?: ReactNode;
  /** The main action. */
  footer?: ReactNode;
}

/** A virtualized list in a card, with an optional form: the layout of stations and list screens. */
export function ListLayout<Item>(props: ListLayoutProps<Item>): ReactElement {
  return useIsWide() ? <WideListLayout {...props} /> : <NarrowListLayout {...props} />;
}

function getListProps<Item>({ items, getKey, onEndReached }: ListLayoutProps<Item>) {
  return {
    data: items,
    keyExtractor: getKey,
    onEndReached,
    keyboardShouldPersistTaps: 'handled',
    // A newly scanned pack goes on top, and must come into view.
    maintainVisibleContentPosition: { disabled: true },
  } as const;
}

function WideListLayout<Item>(props: ListLayoutProps<Item>): ReactElement {
  const { top, header, items, renderItem, empty, leadingForm, form, footer } = props;
  const hasForm = Boolean(leadingForm || form);
  return (
    <Row gap="lg" align="stretch" isFlexible style={usePagePadding()}>
      <Stack isFlexible>
        {top}
        <Card isFlush style={styles.fill}>
          {header}
          {items.length === 0 ? (
            empty
          ) : (
            <View style={[styles.fill, !header && styles.withoutTopDivider]}>
              <FlashList
                key={props.listKey}
                {...getListProps(props)}
                renderItem={({ item, index }) => renderItem(item, index)}
              />
            </View>
          )}
        </Card>
        {!hasForm && footer}
      </Stack>
      {hasForm && (
        <FormPane footer={footer}>
          {leadingForm}
          {form}
        </FormPane>
      )}
    </Row>
  );
}

/** The whole page scrolls, so the card is drawn in slices around the list's rows. */
function NarrowListLayout<Item>(props: ListLayoutProps<Item>): ReactElement {
  const { top, header, renderItem, empty, leadingForm, form, footer } = props;
  const { colors } = useTheme();
  const pagePadding = usePagePadding(Boolean(footer));
  const listRef = useRef<FlashListRef<Item>>(null);
  const revealForm = () => form && listRef.current?.scrollToEnd();
  const slice = [styles.slice, { backgroundColor: colors.card, borderColor: colors.divider }];
  return (
    <>
      {top ? (
        <Stack gap="md" style={styles.top}>
          {top}
        </Stack>
      ) : null}
      <FlashList
        key={props.listKey}
        {...getListProps(props)}
        ref={listRef}
        contentContainerStyle={{ ...pagePadding, paddingTop: top ? 0 : spacing.lg }}
        renderItem={({ item, index }) => (
          <View style={slice}>
            <View style={index === 0 && !header && styles.withoutTopDivider}>
              {renderItem(item, index)}
            </View>
          </View>
        )}
        ListHeaderComponent={
          <Stack gap="md">
            {leadingForm ? <Card>{leadingForm}</Card> : null}
            <View style={[slice, styles.topSlice]}>{header}</View>
          </Stack>
        }
        ListEmptyComponent={<View style={slice}>{empty}</View>}
        ListFooterComponent={
          <Stack gap="md">
            <View style={[slice, styles.bottomSlice]} />
            {form ? <Card>{form}</Card> : null}
          </Stack>
        }
      />
      <RevealFormContext value={revealForm}>
        {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
      </RevealFormContext>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  withoutTopDivider: { marginTop: -1 },
  top: { padding: spacing.lg, paddingBottom: spacing.md },
  slice: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  topSlice: {
    minHeight: radius.card,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottomSlice: {
    height: radius.card,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
