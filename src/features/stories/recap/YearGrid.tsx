import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildDotsPath } from '../../../components/buildDotsPath';
import { Text } from '../../../components/Text';
import { formatEpochDay, getMonthRange } from '../../../domain/dates/calendar';
import { listDays, type EpochDay } from '../../../domain/dates/epochDay';
import type { Recap } from '../../../domain/recap/computeRecap';
import { useFormatter } from '../../../services/useFormatter';
import { RADII, SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { RECAP_PALETTES, RECAP_SURFACE_COLOR } from './recapPalettes';

const WEIGH_IN_COLOR = RECAP_PALETTES.blue.highlight;
const COLUMN_WIDTH = 10;
const ROW_HEIGHT = 27;
const GRID_WIDTH = 31 * COLUMN_WIDTH;
const GRID_HEIGHT = 12 * ROW_HEIGHT;
const DOT_RADIUS = 3.7;
const INJECTION_DOT_RADIUS = 2.6;
const INJECTION_DOT_OFFSET_Y = 9;

function LegendItem({ color, label }: { color: string; label: string }): ReactNode {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.legendDot, { backgroundColor: color }]} />
      <Text preset="label">{label}</Text>
    </View>
  );
}

/** One row per month and one dot per day, bright for a weigh-in. An injection is a dot beneath it. */
export function YearGrid({ recap }: { recap: Recap }): ReactNode {
  const { months, dailyMeans, injectionDays } = recap;
  const { formatCount } = useFormatter();
  const injectionColor = useTheme().colors.dose;
  const dots = months.flatMap(({ startDay }, rowIndex) =>
    listDays(getMonthRange(startDay)).map((day, columnIndex) => ({
      day,
      x: (columnIndex + 0.5) * COLUMN_WIDTH,
      y: (rowIndex + 0.5) * ROW_HEIGHT,
    })),
  );

  function selectDots(days: readonly EpochDay[]): typeof dots {
    const daySet = new Set(days);
    return dots.filter(({ day }) => daySet.has(day));
  }

  const weighInDots = selectDots(dailyMeans.map(({ day }) => day));
  const injectionDots = selectDots(injectionDays).map(({ x, y }) => ({
    x,
    y: y + INJECTION_DOT_OFFSET_Y,
  }));

  return (
    <>
      <View aria-hidden style={styles.grid}>
        <View style={styles.monthLabels}>
          {months.map(({ startDay }) => (
            <Text key={startDay} preset="caption" maxScale={1.1}>
              {formatEpochDay(startDay, 'MMM')}
            </Text>
          ))}
        </View>
        <View style={styles.dots}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
            <Path d={buildDotsPath(dots, DOT_RADIUS)} fill={RECAP_SURFACE_COLOR} />
            <Path d={buildDotsPath(weighInDots, DOT_RADIUS)} fill={WEIGH_IN_COLOR} />
            <Path d={buildDotsPath(injectionDots, INJECTION_DOT_RADIUS)} fill={injectionColor} />
          </Svg>
        </View>
      </View>
      <View style={styles.legend}>
        <LegendItem
          color={WEIGH_IN_COLOR}
          label={`${formatCount(dailyMeans.length, 'day')} on the scale`}
        />
        {injectionDays.length > 0 && (
          <LegendItem color={injectionColor} label={formatCount(injectionDays.length, 'shot')} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: 36 },
  monthLabels: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'space-around' },
  dots: { width: '100%', aspectRatio: GRID_WIDTH / GRID_HEIGHT },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendDot: { width: 8, height: 8, borderRadius: RADII.pill },
});
