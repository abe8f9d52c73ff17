import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { ItemRow } from './ItemRow';
import { flattenSections, type ListEntry, type ListSection } from './listEntries';
import { ScreenColumn, ScreenContent } from './ScreenContent';
import { ScreenFrame } from './ScreenFrame';
import type { ScreenProps } from './screenTypes';
import { KEYBOARD_SCROLL_PROPS } from './scrollProps';
import { SectionHeader } from './SectionHeader';
import { TableHeaderRow, TableRow } from './TableRows';
import type { RowProps, SortProps, TableColumn } from './tableTypes';
import { useRefreshControl } from './useRefreshControl';
import { VirtualList } from './VirtualList';

type Props<Item> = ScreenProps &
  RowProps<Item> &
  SortProps & {
    items?: readonly Item[];
    sections?: readonly ListSection<Item>[];
    renderRow: (item: Item) => ReactNode;
    /** Makes the list a table on wide windows. */
    columns?: readonly TableColumn<Item>[];
    onEndReached?: () => void;
    isLoadingMore?: boolean;
    /** Shown when there are no rows: the loading, empty or error state. */
    placeholder?: ReactNode;
    listFooter?: ReactNode;
  };

/** A screen with a virtualized list, whose sections each look like one card. `children` precede the list. */
export function ListScreen<Item>(props: Props<Item>) {
  const {
    items = [],
    sections,
    getKey,
    renderRow,
    onPressRow,
    getRowLabel,
    sort,
    onSortChange,
    isNarrow,
  } = props;
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const refreshControl = useRefreshControl(props.onRefresh);
  const columns = useIsWide() ? props.columns : undefined;
  const entries = flattenSections(
    sections ?? [{ key: 'all', items }],
    getKey,
    columns !== undefined,
  );

  const renderEntry = (entry: ListEntry<Item>) => {
    switch (entry.type) {
      case 'section': {
        const { title, detail, action } = entry.section;
        if (title === undefined) return <View style={styles.untitledSection} />;
        return (
          <View style={styles.section}>
            <SectionHeader title={title} detail={detail} action={action} />
          </View>
        );
      }
      case 'columns':
        return (
          <View style={[styles.cell, styles.firstCell]}>
            <TableHeaderRow columns={columns ?? []} sort={sort} onSortChange={onSortChange} />
          </View>
        );
      case 'item':
        return (
          <View
            style={[
              styles.cell,
              entry.isFirst && styles.firstCell,
              entry.isLast && styles.lastCell,
            ]}
          >
            <ItemRow
              item={entry.item}
              hasDivider={!entry.isFirst}
              onPressRow={onPressRow}
              getRowLabel={getRowLabel}
            >
              {columns ? <TableRow columns={columns} item={entry.item} /> : renderRow(entry.item)}
            </ItemRow>
          </View>
        );
    }
  };

  return (
    <ScreenFrame {...props} isList>
      <VirtualList
        testID="list"
        data={entries}
        renderItem={({ item }) => (
          <ScreenColumn isNarrow={isNarrow}>{renderEntry(item)}</ScreenColumn>
        )}
        ListHeaderComponent={<ScreenContent {...props} isListHeader />}
        ListFooterComponent={
          <ScreenColumn isNarrow={isNarrow} style={styles.footer}>
            {entries.length === 0 && props.placeholder}
            {props.isLoadingMore && (
              <ActivityIndicator aria-label={t('loading')} color={colors.selection} />
            )}
            {props.listFooter}
          </ScreenColumn>
        }
        onEndReached={props.onEndReached}
        refreshControl={refreshControl}
        {...KEYBOARD_SCROLL_PROPS}
      />
    </ScreenFrame>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    section: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
    untitledSection: { height: spacing.md },
    cell: {
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    firstCell: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastCell: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    footer: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xl },
  });
