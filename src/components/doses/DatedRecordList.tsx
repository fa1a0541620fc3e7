import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getMonthRange } from '../../domain/dates/calendar';
import type { EpochDay } from '../../domain/dates/epochDay';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';

type Row<Item> =
  { kind: 'month'; key: string; day: EpochDay } | { kind: 'record'; key: string; record: Item };

interface DatedRecordListProps<Item> {
  /** Oldest first. */
  records: readonly Item[];
  getDay: (record: Item) => EpochDay;
  renderRecord: (record: Item) => ReactElement;
  emptyState: ReactElement;
}

function buildRows<Item extends { id: string }>(
  records: readonly Item[],
  getDay: (record: Item) => EpochDay,
): Row<Item>[] {
  const rows: Row<Item>[] = [];
  let monthStartDay = Infinity;
  for (const record of [...records].reverse()) {
    const day = getDay(record);
    if (day < monthStartDay) {
      monthStartDay = getMonthRange(day).startDay;
      rows.push({ kind: 'month', key: `month-${monthStartDay}`, day });
    }
    rows.push({ kind: 'record', key: record.id, record });
  }
  return rows;
}

/** A virtualized list, newest first, with a heading for each month. */
export function DatedRecordList<Item extends { id: string }>({
  records,
  getDay,
  renderRecord,
  emptyState,
}: DatedRecordListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const { formatMonth } = useFormatter();
  const rows = useMemo(() => buildRows(records, getDay), [getDay, records]);

  function renderRow({ item: row }: ListRenderItemInfo<Row<Item>>): ReactElement {
    if (row.kind === 'record') {
      return renderRecord(row.record);
    }
    return (
      <Text role="heading" preset="heading" style={styles.month}>
        {formatMonth(row.day)}
      </Text>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingHorizontal: SPACING.xl, paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: SPACING.md },
});
