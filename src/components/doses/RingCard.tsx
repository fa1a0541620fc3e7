import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ProgressRing, type ProgressRingProps } from './ProgressRing';

interface RingCardProps extends ProgressRingProps {
  title: string;
  titlePreset?: 'bodyStrong' | 'heading';
  detail: string;
  onPress: () => void;
}

/** A pressable card with a ProgressRing. Its accessible name is `title, detail`. */
export function RingCard({
  title,
  titlePreset = 'bodyStrong',
  detail,
  onPress,
  ...ringProps
}: RingCardProps): ReactNode {
  return (
    <Touchable aria-label={`${title}, ${detail}`} onPress={() => onPress()}>
      <Card style={styles.card}>
        <ProgressRing {...ringProps} />
        <View style={styles.text}>
          <Text preset={titlePreset}>{title}</Text>
          <Text preset="detail" color="textMuted">
            {detail}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  text: { flex: 1, paddingLeft: SPACING.md },
});
