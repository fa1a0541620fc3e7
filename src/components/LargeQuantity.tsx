import type { ReactNode } from 'react';
import type { QuantityPart } from '../domain/format/createWeightFormatter';
import { Text } from './Text';

/** Fraunces needs 1.233. Phones clip descenders in a shorter line. */
const LINE_HEIGHT_RATIO = 1.24;

interface LargeQuantityProps {
  parts: readonly QuantityPart[];
  /** Not affected by the system text size. */
  fontSize: number;
  /** Any color value, because artwork has colors outside the theme. */
  color: string;
}

/** A poster-sized figure or word on one line, with smaller units. */
export function LargeQuantity({ parts, fontSize, color }: LargeQuantityProps): ReactNode {
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const valueStyle = {
    color,
    fontSize,
    lineHeight,
    height: lineHeight,
    letterSpacing: fontSize * -0.02,
  };
  const unitStyle = { color, fontSize: fontSize * 0.36, lineHeight, letterSpacing: 0 };
  return (
    <Text preset="display" style={valueStyle}>
      {parts.flatMap(({ value, unit }) => [
        value,
        unit !== undefined && <Text key={unit} preset="label" style={unitStyle}>{` ${unit}`}</Text>,
      ])}
    </Text>
  );
}
