import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { DayMarker, type DayMarkerProps, type DayMarking } from '../../components/calendar/DayCell';
import { MIN_DAY_GRID_WIDTH } from '../../components/calendar/DayGrid';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Card } from '../../components/Card';
import { useSheet } from '../../components/sheets/SheetHost';
import { useMedicationRecords } from '../../database/useVisibleRecords';
import { getMonthRange } from '../../domain/dates/calendar';
import type { EpochDay } from '../../domain/dates/epochDay';
import { findDailyLog, getInjectionsOnDay } from '../../domain/doses/dayRecords';
import type { ModalRoute } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { SPACING } from '../../theme/tokens';
import { DaySheet } from './DaySheet';
import { Legend, LegendItem } from './Legend';

/** On a narrower screen the day grid needs the page margins, so the card spans the screen. */
const MIN_WIDTH_WITH_MARGINS = MIN_DAY_GRID_WIDTH + 2 * SPACING.xl;
const INJECTION_MARKER: DayMarkerProps = { shape: 'dot', color: 'dose' };
const SIDE_EFFECT_MARKER: DayMarkerProps = { shape: 'diamond', color: 'notice' };

export function DoseCalendar(): ReactNode {
  const injections = useMedicationRecords('injections');
  const sideEffectLogs = useMedicationRecords('sideEffectLogs');
  const today = useToday();
  const { formatCount } = useFormatter();
  const { openModal } = useNavigation();
  const showSheet = useSheet();
  const isFullWidth = useSafeAreaFrame().width < MIN_WIDTH_WITH_MARGINS;

  function getDayMarking(day: EpochDay): DayMarking {
    const injectionCount = getInjectionsOnDay(injections, day).length;
    const markers: DayMarkerProps[] = [];
    const descriptions: string[] = [];
    if (injectionCount > 0) {
      markers.push(INJECTION_MARKER);
      descriptions.push(formatCount(injectionCount, 'shot'));
    }
    if (findDailyLog(sideEffectLogs, day)) {
      markers.push(SIDE_EFFECT_MARKER);
      descriptions.push('side effects logged');
    }
    return { markers, description: descriptions.join(', '), isHighlighted: injectionCount > 0 };
  }

  async function showDay(day: EpochDay): Promise<void> {
    const route = await showSheet<ModalRoute>((closeSheet) => (
      <DaySheet day={day} onClose={closeSheet} />
    ));
    if (route) {
      openModal(route);
    }
  }

  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <MonthCalendar
        // The tab stays mounted, so the key moves it to each new month.
        key={getMonthRange(today).startDay}
        tone="dose"
        maxDay={today}
        getDayMarking={getDayMarking}
        onSelectDay={showDay}
      />
      <Legend>
        <LegendItem label="Shot" color="dose" symbol={<DayMarker {...INJECTION_MARKER} />} />
        <LegendItem
          label="Side effects"
          color="notice"
          symbol={<DayMarker {...SIDE_EFFECT_MARKER} />}
        />
      </Legend>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  fullWidthCard: {
    marginHorizontal: -SPACING.xl,
    paddingHorizontal: SPACING.xl,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
