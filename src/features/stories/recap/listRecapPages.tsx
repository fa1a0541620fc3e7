import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Quantity } from '../../../components/Quantity';
import { Text } from '../../../components/Text';
import { TrendLine } from '../../../components/TrendLine';
import { formatEpochDay } from '../../../domain/dates/calendar';
import type { BestMonth, Recap, YearChange, YearTrend } from '../../../domain/recap/computeRecap';
import { useFormatter } from '../../../services/useFormatter';
import { useToday } from '../../../services/useToday';
import { RADII, SPACING } from '../../../theme/tokens';
import { MonthBars } from './MonthBars';
import { RECAP_COLORS, RecapPage } from './RecapPage';
import { RecapSummary } from './RecapSummary';
import { YearGrid } from './YearGrid';

const MAX_SPARSE_WEIGH_IN_COUNT = 11;

const TREND_TEXTS: Record<YearTrend, { title: string; message: string }> = {
  towardGoal: { title: 'How far you came', message: 'Ordinary days, added together.' },
  steady: { title: 'You held steady', message: 'Staying level is a story of its own.' },
  awayFromGoal: {
    title: 'Where the year took you',
    message: 'Bodies change as life does. A year holds far more than a number.',
  },
};

interface PageProps {
  recap: Recap;
}

function OpeningPage({ recap }: PageProps): ReactNode {
  const isInProgress = useToday() < recap.range.endDay;
  return (
    <RecapPage
      title={isInProgress ? 'Your year so far' : 'This was your'}
      headline={[{ value: String(recap.year) }]}
      message="Tap to look back."
    />
  );
}

function ChangePage({ recap, change }: PageProps & { change: YearChange }): ReactNode {
  const { formatDateWithoutYear, getWeightChangeParts, getWeightParts } = useFormatter();
  return (
    <RecapPage {...TREND_TEXTS[change.trend]} headline={getWeightChangeParts(change.changeKg)}>
      <View style={styles.panel}>
        <TrendLine
          hasEndDot
          weights={recap.dailyMeans}
          height={change.trend === 'towardGoal' ? 228 : 120}
          strokeColor={RECAP_COLORS.highlight}
        />
        <View style={styles.endpoints}>
          {[change.first, change.last].map(({ day, weightKg }, index) => (
            <View key={day} style={[styles.endpoint, index > 0 && styles.lastEndpoint]}>
              <Text preset="caption">{formatDateWithoutYear(day)}</Text>
              <Quantity parts={getWeightParts(weightKg)} />
            </View>
          ))}
        </View>
      </View>
    </RecapPage>
  );
}

function BestMonthPage({ recap, bestMonth }: PageProps & { bestMonth: BestMonth }): ReactNode {
  const { formatWeightChange } = useFormatter();
  return (
    <RecapPage
      title="Your best month"
      headline={[{ value: formatEpochDay(bestMonth.startDay, 'MMMM') }]}
      message={`${formatWeightChange(bestMonth.changeKg)}, your biggest step of the year.`}
    >
      <MonthBars months={recap.months} bestMonth={bestMonth} />
    </RecapPage>
  );
}

function WeighInsPage({ recap }: PageProps): ReactNode {
  const { weighInCount } = recap;
  const value = useFormatter().formatInteger(weighInCount);
  return (
    <RecapPage
      title="You showed up"
      headline={[{ value, unit: weighInCount === 1 ? 'time' : 'times' }]}
      message={
        weighInCount > MAX_SPARSE_WEIGH_IN_COUNT
          ? 'Each bright dot is time you gave yourself.'
          : 'Few or many, every weigh-in counts.'
      }
    >
      <YearGrid recap={recap} />
    </RecapPage>
  );
}

function TagsPage({ recap }: PageProps): ReactNode {
  return (
    <RecapPage title="What your days were made of" message="The tags you reached for most.">
      {recap.topTags.map(({ id, label }, index) => (
        <View key={id} style={[styles.panel, index === 0 ? styles.firstTag : styles.otherTag]}>
          <Text preset="reflection" color={index === 0 ? 'onPrimary' : 'text'}>
            No. {index + 1}
          </Text>
          <Text preset="title" color={index === 0 ? 'onPrimary' : 'text'}>
            {label}
          </Text>
        </View>
      ))}
    </RecapPage>
  );
}

/** Returns the pages in order, without those for which the year has no data. */
export function listRecapPages(recap: Recap): ReactElement[] {
  const { change, bestMonth, topTags } = recap;
  return [
    <OpeningPage recap={recap} />,
    change && <ChangePage recap={recap} change={change} />,
    bestMonth && <BestMonthPage recap={recap} bestMonth={bestMonth} />,
    <WeighInsPage recap={recap} />,
    topTags.length > 0 ? <TagsPage recap={recap} /> : undefined,
    <RecapSummary recap={recap} />,
  ].filter((page) => page !== undefined);
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: RECAP_COLORS.surface,
  },
  endpoints: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  endpoint: { flexShrink: 1 },
  lastEndpoint: { alignItems: 'flex-end' },
  firstTag: { gap: 48, backgroundColor: RECAP_COLORS.highlight },
  otherTag: { gap: SPACING.xs },
});
