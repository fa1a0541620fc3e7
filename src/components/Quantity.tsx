import type { ReactNode } from 'react';
import type { QuantityPart } from '../domain/format/createWeightFormatter';
import { TYPOGRAPHY, type ColorName } from '../theme/tokens';
import { useFontStyle } from '../theme/useTheme';
import { Text } from './Text';

const UNIT_SIZE_RATIOS = { display: 0.38, title: 0.5, heading: 0.6 };

interface QuantityProps {
  parts: readonly QuantityPart[];
  preset?: keyof typeof UNIT_SIZE_RATIOS;
  color?: ColorName;
}

/** Serif numbers with smaller sans-serif units, as one run of text: `187.4 lb`. */
export function Quantity({ parts, preset = 'heading', color }: QuantityProps): ReactNode {
  const { fontSize } = useFontStyle(preset);
  const unitStyle = {
    fontFamily: TYPOGRAPHY.label.fontFamily,
    fontSize: fontSize * UNIT_SIZE_RATIOS[preset],
  };
  return (
    <Text preset={preset} color={color}>
      {parts.flatMap(({ value, unit }, index) => [
        value,
        unit !== undefined && (
          <Text key={unit} preset={preset} color={color} style={unitStyle}>
            {index < parts.length - 1 ? `\u00a0${unit} ` : `\u00a0${unit}`}
          </Text>
        ),
      ])}
    </Text>
  );
}
