import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { DAYS_PER_WEEK } from '../../domain/dates/epochDay';
import type { SeverityByDay, SeverityRow } from '../../domain/doses/computeSeverityByDay';
import { formatSeverity } from '../../domain/doses/symptoms';
import type { Formatter } from '../../domain/format/createFormatter';
import { MAX_SEVERITY } from '../../domain/records/sideEffectLog';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { Legend, LegendItem } from './Legend';

const MIN_OPACITY = 0.14;
const MAX_INLINE_LABEL_FONT_SCALE = 1;
const MAX_INLINE_LABEL_LENGTH = 12;
const LEGEND_SEVERITIES = [0, MAX_SEVERITY, undefined];

interface GridRowProps {
  label: ReactNode;
  cells: ReactNode[];
  /** False moves the label above the cells. */
  isInline: boolean;
}

function describeRow({ tag, meanSeverities }: SeverityRow, { formatDecimal }: Formatter): string {
  const dayTexts = meanSeverities.flatMap((severity, dayIndex) =>
    severity === undefined ? [] : `${formatDecimal(severity, 1)} on day ${dayIndex + 1}`,
  );
  return `${tag.label}, out of ${MAX_SEVERITY}: ${dayTexts.join(', ')}`;
}

function SeverityFill({ severity }: { severity: number | undefined }): ReactNode {
  const styles = useStyles();
  if (severity === undefined) {
    return <View style={[styles.fill, styles.emptyFill]} />;
  }
  const opacity = MIN_OPACITY + (1 - MIN_OPACITY) * (severity / MAX_SEVERITY);
  return <View style={[styles.fill, styles.loggedFill, { opacity }]} />;
}

function GridRow({ label, cells, isInline }: GridRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={isInline ? styles.cells : styles.stackedRow}>
      <View style={isInline && styles.inlineLabel}>{label}</View>
      <View style={[styles.cells, isInline && styles.inlineCells]}>{cells}</View>
    </View>
  );
}

function HeaderRow({ dayCount, isInline }: { dayCount: number; isInline: boolean }): ReactNode {
  const styles = useStyles();
  const dayNumbers = Array.from({ length: dayCount }, (_, dayIndex) => dayIndex + 1);
  return (
    <View aria-hidden>
      <GridRow
        isInline={isInline}
        label={
          <Text preset="caption" color="textMuted">
            Shot is day 1
          </Text>
        }
        cells={dayNumbers.map((dayNumber) => (
          <View key={dayNumber} style={styles.dayColumn}>
            <Text
              preset="caption"
              color="textMuted"
              align="center"
              maxScale={1.2}
              style={styles.dayNumber}
            >
              {dayNumber}
            </Text>
          </View>
        ))}
      />
    </View>
  );
}

/** A heat map with one row per symptom. Day 1 is the day of the injection, as in the counter. */
export function SeverityGrid({
  dayCount,
  rows,
}: Pick<SeverityByDay, 'dayCount' | 'rows'>): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { fontScale } = useTheme();
  const isInline =
    dayCount <= DAYS_PER_WEEK &&
    fontScale <= MAX_INLINE_LABEL_FONT_SCALE &&
    rows.every(({ tag }) => tag.label.length <= MAX_INLINE_LABEL_LENGTH);

  return (
    <>
      <View style={styles.grid}>
        {dayCount > 1 && <HeaderRow dayCount={dayCount} isInline={isInline} />}
        {rows.map((row) => (
          <View key={row.tag.id} accessible role="img" aria-label={describeRow(row, formatter)}>
            <GridRow
              isInline={isInline}
              label={<Text preset="label">{row.tag.label}</Text>}
              cells={row.meanSeverities.map((severity, dayIndex) => (
                <View key={dayIndex} style={styles.cell}>
                  <SeverityFill severity={severity} />
                </View>
              ))}
            />
          </View>
        ))}
      </View>
      <Legend>
        {LEGEND_SEVERITIES.map((severity) => (
          <LegendItem
            key={formatSeverity(severity)}
            label={formatSeverity(severity)}
            symbol={
              <View style={styles.swatch}>
                <SeverityFill severity={severity} />
              </View>
            }
          />
        ))}
      </Legend>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { gap: SPACING.xs },
  cells: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stackedRow: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  inlineLabel: { width: 92 },
  inlineCells: { flex: 1 },
  dayColumn: { flex: 1, alignItems: 'center' },
  // Two digits are wider than one of 14 columns on a 320-point screen.
  dayNumber: { width: 22 },
  cell: { flex: 1, height: 24 },
  swatch: { width: 14, height: 14 },
  fill: { flex: 1, borderRadius: 7 },
  loggedFill: { backgroundColor: colors.dose },
  emptyFill: { borderWidth: 1.5, borderColor: colors.border },
}));
