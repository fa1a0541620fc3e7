import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { LargeQuantity } from '../../../components/LargeQuantity';
import { Text } from '../../../components/Text';
import type { QuantityPart } from '../../../domain/format/createWeightFormatter';
import { SPACING } from '../../../theme/tokens';

export const RECAP_COLORS = { highlight: '#CDEBD9', surface: 'rgba(255, 255, 255, 0.08)' };

const MAX_HEADLINE_SIZE = 84;
/** An upper bound for the mean width of the headline's characters, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

interface RecapPageProps {
  title: string;
  headline?: readonly QuantityPart[];
  message: string;
  /** The illustration beneath the text. */
  children?: ReactNode;
}

function computeHeadlineSize(parts: readonly QuantityPart[], maxWidth: number): number {
  const characterCount = parts.reduce(
    (count, { value, unit = '' }) => count + value.length + unit.length / 2,
    0,
  );
  return Math.min(maxWidth / (characterCount * CHARACTER_WIDTH_RATIO), MAX_HEADLINE_SIZE);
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
            parts={headline}
            fontSize={computeHeadlineSize(headline, textWidth)}
            color={RECAP_COLORS.highlight}
          />
        )}
        <Text preset="reflection">{message}</Text>
      </View>
      <View style={styles.illustration}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xxl },
  text: { gap: SPACING.xs },
  illustration: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
});
