import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { LargeQuantity } from '../../../components/LargeQuantity';
import { Text } from '../../../components/Text';
import type { QuantityPart } from '../../../domain/format/createWeightFormatter';
import { SPACING } from '../../../theme/tokens';

const DEFAULT_HEADLINE_SIZE = 84;
/** Exceeds the mean character width of any headline, relative to the font size: 0.61 in "November". */
const CHARACTER_WIDTH_RATIO = 0.64;

interface Headline {
  parts: readonly QuantityPart[];
  color: string;
  maxSize?: number;
}

interface RecapPageProps {
  title: string;
  headline?: Headline;
  message?: string;
  /** The illustration beneath the text. */
  children: ReactNode;
}

function computeHeadlineSize(
  { parts, maxSize = DEFAULT_HEADLINE_SIZE }: Headline,
  maxWidth: number,
): number {
  const characterCount = parts.reduce(
    (count, { value, unit = '' }) => count + value.length + unit.length / 2,
    0,
  );
  return Math.min(maxWidth / (characterCount * CHARACTER_WIDTH_RATIO), maxSize);
}

export function RecapPage({ title, headline, message, children }: RecapPageProps): ReactNode {
  const textWidth = useSafeAreaFrame().width - 2 * SPACING.xl;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xxl;

  return (
    <View style={[styles.page, { paddingBottom }]}>
      <View style={styles.text}>
        <Text role="heading" preset="heading">
          {title}
        </Text>
        {headline && (
          <LargeQuantity
            parts={headline.parts}
            fontSize={computeHeadlineSize(headline, textWidth)}
            color={headline.color}
          />
        )}
        {message !== undefined && <Text preset="reflection">{message}</Text>}
      </View>
      <View style={styles.illustration}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xxl },
  text: { gap: SPACING.xs },
  illustration: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
