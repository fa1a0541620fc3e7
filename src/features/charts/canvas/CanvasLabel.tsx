import { Text, type SkFont } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

/** Half the height of Inter's digits, in multiples of the font size. */
const BASELINE_OFFSET_EM = 0.36;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

interface CanvasLabelProps {
  text: string;
  x: number;
  centerY: number;
  align?: keyof typeof ALIGNMENT_FRACTIONS;
  /** Undefined inherits the paint of the enclosing Group, which saves a paint per label. */
  color?: string;
  font: SkFont | null;
}

export function measureLabelWidth(text: string, font: SkFont | null): number {
  const glyphWidths = font?.getGlyphWidths(font.getGlyphIDs(text)) ?? [];
  return glyphWidths.reduce((sum, width) => sum + width, 0);
}

export function CanvasLabel({
  text,
  x,
  centerY,
  align = 'left',
  color,
  font,
}: CanvasLabelProps): ReactNode {
  if (!font) {
    return null;
  }
  const offsetX = align === 'left' ? 0 : measureLabelWidth(text, font) * ALIGNMENT_FRACTIONS[align];
  return (
    <Text
      text={text}
      x={x - offsetX}
      y={centerY + font.getSize() * BASELINE_OFFSET_EM}
      color={color}
      font={font}
    />
  );
}
