import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { LANDSCAPE_PALETTES } from '../../../components/landscape/landscapePalettes';
import { TrendLandscape } from '../../../components/landscape/TrendLandscape';
import { Quantity } from '../../../components/Quantity';
import { Text } from '../../../components/Text';
import { TrendArea } from '../../../components/TrendArea';
import { formatEpochDay } from '../../../domain/dates/calendar';
import type { BestMonth, Recap, YearChange, YearTrend } from '../../../domain/recap/computeRecap';
import { useFormatter } from '../../../services/useFormatter';
import { useToday } from '../../../services/useToday';
import { SPACING } from '../../../theme/tokens';
import { MonthBars } from './MonthBars';
import { RecapPage } from './RecapPage';
import { RECAP_PALETTES, RECAP_SURFACE_COLOR, type RecapPalette } from './recapPalettes';
import { RecapSummary } from './RecapSummary';
import { TagRanking } from './TagRanking';
import { YearGrid } from './YearGrid';

const MAX_SPARSE_WEIGH_IN_COUNT = 11;

const TREND_TEXTS: Record<YearTrend, { title: string; message: string }> = {
  towardGoal: { title: 'How far you came', message: 'Ordinary days, added together.' },
  steady: { title: 'You held steady', message: 'Staying level is a story of its own.' },
  awayFromGoal: {
    title: 'Where the year led',
    message: 'Bodies change as life does.\nA year holds more than a number.',
  },
};

const { green, amber, blue, indigo } = RECAP_PALETTES;

interface PageLayers {
  background: ReactNode;
  content: ReactNode;
}

interface PageProps {
  recap: Recap;
}

function OpeningPage({ recap }: PageProps): ReactNode {
  const isInProgress = useToday() < recap.range.endDay;
  return (
    <RecapPage
      title={isInProgress ? 'Your year so far' : 'This was your'}
      headline={{ parts: [{ value: String(recap.year) }], color: green.highlight, maxSize: 132 }}
    >
      <View style={styles.hint}>
        <Text preset="reflection" maxScale={1.4}>
          Tap to look back
        </Text>
        <Icon icon={ArrowRight} />
      </View>
    </RecapPage>
  );
}

function ChangePage({ recap, change }: PageProps & { change: YearChange }): ReactNode {
  const { formatDateWithoutYear, getWeightChangeParts, getWeightParts } = useFormatter();
  const color = green.highlight;
  return (
    <RecapPage
      {...TREND_TEXTS[change.trend]}
      headline={{ parts: getWeightChangeParts(change.changeKg), color }}
    >
      <TrendArea
        weights={recap.dailyMeans}
        color={color}
        style={[styles.chart, change.trend !== 'towardGoal' && styles.shallowChart]}
      />
      <View style={styles.endpoints}>
        {[change.first, change.last].map(({ day, weightKg }, index) => (
          <View key={day} style={[styles.endpoint, index > 0 && styles.lastEndpoint]}>
            <Text preset="label" style={{ color }}>
              {formatDateWithoutYear(day)}
            </Text>
            <Quantity parts={getWeightParts(weightKg)} />
          </View>
        ))}
      </View>
    </RecapPage>
  );
}

function BestMonthPage({ recap, bestMonth }: PageProps & { bestMonth: BestMonth }): ReactNode {
  const { formatWeightChange } = useFormatter();
  return (
    <RecapPage
      title="Your best month"
      headline={{
        parts: [{ value: formatEpochDay(bestMonth.startDay, 'MMMM') }],
        color: amber.highlight,
      }}
      message={`${formatWeightChange(bestMonth.changeKg)}, your biggest step forward.`}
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
      headline={{
        parts: [{ value, unit: weighInCount === 1 ? 'time' : 'times' }],
        color: blue.highlight,
      }}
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
    <RecapPage title="What filled your days" message="The tags you chose most.">
      <TagRanking usages={recap.topTags} />
    </RecapPage>
  );
}

function addGradient({ background }: RecapPalette, content: ReactNode): PageLayers {
  return { background: <Gradient stops={background.map((color) => ({ color }))} />, content };
}

/** Returns the pages in order, without those for which the year has no data. */
export function listRecapPages(recap: Recap): PageLayers[] {
  const { change, bestMonth, dailyMeans, topTags } = recap;
  return [
    {
      background: (
        <TrendLandscape weights={dailyMeans} palette={LANDSCAPE_PALETTES.night} groundHeight={96} />
      ),
      content: <OpeningPage recap={recap} />,
    },
    change && addGradient(green, <ChangePage recap={recap} change={change} />),
    bestMonth && addGradient(amber, <BestMonthPage recap={recap} bestMonth={bestMonth} />),
    addGradient(blue, <WeighInsPage recap={recap} />),
    topTags.length > 0 ? addGradient(indigo, <TagsPage recap={recap} />) : undefined,
    addGradient(green, <RecapSummary recap={recap} />),
  ].filter((page) => page !== undefined);
}

const styles = StyleSheet.create({
  // On the right, because a tap on the left third turns back.
  hint: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: 'auto',
  },
  chart: {
    flexGrow: 1,
    minHeight: 120,
    maxHeight: 320,
    marginVertical: SPACING.xl,
    marginRight: SPACING.sm,
  },
  shallowChart: { maxHeight: 140 },
  endpoints: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: RECAP_SURFACE_COLOR,
  },
  endpoint: { flexShrink: 1 },
  lastEndpoint: { alignItems: 'flex-end' },
});
