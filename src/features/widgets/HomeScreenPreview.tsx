import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { TrendLine } from '../../components/TrendLine';
import { useWeightSeries } from '../../database/useJournal';
import { joinQuantityParts } from '../../domain/format/createWeightFormatter';
import { getWidgetTrendWeights } from '../../domain/widgets/buildWidgetContent';
import type { WidgetWeight } from '../../domain/widgets/WidgetSnapshot';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { EMPTY_WEIGHT_TEXT, type PreviewContent, type PreviewCounter } from './usePreviewContent';
import { Wallpaper } from './Wallpaper';
import { EmptyTile, WidgetTile } from './WidgetTile';

const COUNTER_ICONS = { sinceLastShot: Syringe, offGlp1: Sunrise };
const TREND_LINE_HEIGHT = 56;

export function HomeScreenPreview({ content }: { content: PreviewContent }): ReactNode {
  const styles = useStyles();
  return (
    <Wallpaper>
      <View style={styles.row}>
        <WeightTile {...content} />
        <CounterTile {...content} />
      </View>
      <ProgressTile {...content} />
    </Wallpaper>
  );
}

function describeWeight({ caption, headline, detail }: WidgetWeight): string {
  return `${caption}, ${joinQuantityParts(headline)}, ${detail}`;
}

function WeightTile({ weight }: PreviewContent): ReactNode {
  if (!weight) {
    return (
      <EmptyTile
        widgetName="Latest weight widget"
        size="small"
        icon={CirclePlus}
        message={EMPTY_WEIGHT_TEXT}
      />
    );
  }
  const isInStones = weight.headline.length > 1;
  return (
    <WidgetTile size="small" label={`Latest weight widget: ${describeWeight(weight)}`}>
      <Text preset="label" color="textMuted">
        {weight.caption}
      </Text>
      <View>
        <Quantity preset={isInStones ? 'heading' : 'title'} parts={weight.headline} />
        <WeightDetail weight={weight} />
      </View>
    </WidgetTile>
  );
}

function CounterTile({ counter, emptyCounterText }: PreviewContent): ReactNode {
  if (!counter) {
    return (
      emptyCounterText !== undefined && (
        <EmptyTile
          widgetName="Day counter widget"
          size="small"
          icon={Syringe}
          message={emptyCounterText}
        />
      )
    );
  }
  const label = `Day counter widget: Day ${counter.dayNumber} ${counter.label}`;
  return (
    <WidgetTile size="small" background="doseMuted" label={label}>
      <Icon icon={COUNTER_ICONS[counter.kind]} color="dose" />
      <View>
        <Text preset="title" color="dose" numberOfLines={1} adjustsFontSizeToFit>
          Day {counter.dayNumber}
        </Text>
        <Text preset="caption" color="dose">
          {counter.label}
        </Text>
      </View>
    </WidgetTile>
  );
}

function ProgressTile({ weight, counter }: PreviewContent): ReactNode {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const trendWeights = getWidgetTrendWeights(useWeightSeries());
  if (!weight) {
    return (
      <EmptyTile
        widgetName="Weekly progress widget"
        size="medium"
        icon={CirclePlus}
        message="Log your first weigh‑in, and your trend will grow here."
      />
    );
  }
  return (
    <WidgetTile size="medium" label={`Weekly progress widget: ${describeWeight(weight)}`}>
      <View style={styles.row}>
        <Quantity preset="title" parts={weight.headline} />
        {counter && <CounterPill counter={counter} />}
      </View>
      {weight.trendCurves.length > 0 ? (
        <TrendLine weights={trendWeights} height={TREND_LINE_HEIGHT * fontScale} />
      ) : (
        <Text preset="caption" color="textMuted">
          Weigh in on another day to see your trend.
        </Text>
      )}
      <View style={styles.row}>
        <WeightDetail weight={weight} />
        <Text preset="caption" color="textMuted">
          {weight.caption}
        </Text>
      </View>
    </WidgetTile>
  );
}

function WeightDetail({ weight }: { weight: WidgetWeight }): ReactNode {
  return (
    <Text preset="caption" color={weight.isDetailHighlighted ? 'primary' : 'textMuted'}>
      {weight.detail}
    </Text>
  );
}

function CounterPill({ counter }: { counter: PreviewCounter }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon icon={COUNTER_ICONS[counter.kind]} color="dose" size={12} />
      <Text preset="caption" color="dose">
        Day {counter.dayNumber}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.doseMuted,
  },
}));
