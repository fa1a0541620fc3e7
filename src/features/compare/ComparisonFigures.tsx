import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { useChangeColor } from '../../components/useChangeColor';
import type { Comparison, ValuePair } from '../../domain/compare/computeComparison';
import type { QuantityPart } from '../../domain/format/createWeightFormatter';
import { roundToDecimals } from '../../domain/math';
import { computeWeightChange } from '../../domain/weight/units';
import { useFormatter } from '../../services/useFormatter';

interface CompositionRowProps {
  title: string;
  values: ValuePair;
  formatValue: (value: number) => string;
  getChangeParts: (values: ValuePair) => QuantityPart[];
}

function CompositionRow({
  title,
  values,
  formatValue,
  getChangeParts,
}: CompositionRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={`${formatValue(values.before)} to ${formatValue(values.after)}`}
      accessory={<Quantity parts={getChangeParts(values)} />}
    />
  );
}

export function ComparisonFigures({ comparison }: { comparison: Comparison }): ReactNode {
  const { changeKg, changePercent, dayCount, bodyFatPct, leanKg } = comparison;
  const {
    formatCount,
    formatDecimal,
    formatSignedDecimal,
    formatWeight,
    getWeightChangeParts,
    unit,
  } = useFormatter();
  const color = useChangeColor()(changeKg);
  const formatPercent = (percent: number): string => `${formatDecimal(percent, 1)}%`;

  function getBodyFatChangeParts({ before, after }: ValuePair): QuantityPart[] {
    const change = roundToDecimals(after, 1) - roundToDecimals(before, 1);
    return [{ value: formatSignedDecimal(change, 1), unit: 'pts' }];
  }

  function getLeanMassChangeParts({ before, after }: ValuePair): QuantityPart[] {
    return getWeightChangeParts(computeWeightChange(before, after, unit));
  }

  return (
    <>
      <View style={styles.change}>
        <Quantity preset="display" parts={getWeightChangeParts(changeKg)} color={color} />
        <Text preset="detail" color="textMuted" align="center">
          {dayCount === 0
            ? 'on the same day'
            : `in ${formatCount(dayCount, 'day')} · ${formatPercent(changePercent)} of your earlier weight`}
        </Text>
      </View>
      {(bodyFatPct ?? leanKg) && (
        <ListGroup>
          {bodyFatPct && (
            <CompositionRow
              title="Body fat"
              values={bodyFatPct}
              formatValue={formatPercent}
              getChangeParts={getBodyFatChangeParts}
            />
          )}
          {leanKg && (
            <CompositionRow
              title="Lean mass"
              values={leanKg}
              formatValue={formatWeight}
              getChangeParts={getLeanMassChangeParts}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  change: { alignItems: 'center', paddingBottom: 4 },
});
