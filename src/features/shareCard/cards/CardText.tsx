import type { ReactNode } from 'react';
import { Text, type TextProps } from '../../../components/Text';

/** A card is viewed at about half its layout size, so its text is larger than the app's. */
const VARIANTS = {
  overline: {
    preset: 'bodyStrong',
    fontSize: 17,
    lineHeight: 24,
    letterSpacing: 3,
    textTransform: 'uppercase',
  },
  caption: { preset: 'reflection', fontSize: 28, lineHeight: 38 },
  value: { preset: 'heading', fontSize: 30, lineHeight: 38 },
  detail: { preset: 'label', fontSize: 21, lineHeight: 30, marginTop: 6 },
  tag: { preset: 'reflection', fontSize: 19, lineHeight: 24 },
  label: { preset: 'label', fontSize: 18, lineHeight: 26 },
} as const;

interface CardTextProps extends Pick<TextProps, 'align' | 'style'> {
  variant: keyof typeof VARIANTS;
  color: string;
  /** Undefined renders nothing. */
  text: string | undefined;
}

export function CardText({ variant, color, text, align, style }: CardTextProps): ReactNode {
  const { preset, ...variantStyle } = VARIANTS[variant];
  return (
    text !== undefined && (
      <Text preset={preset} align={align} style={[variantStyle, { color }, style]}>
        {text}
      </Text>
    )
  );
}
