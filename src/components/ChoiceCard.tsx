import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompactLayout } from './useIsCompactLayout';

interface ChoiceCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  tone?: Tone;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button for a choice that needs an explanation. */
export function ChoiceCard({
  icon,
  title,
  description,
  tone = 'primary',
  isSelected,
  onPress,
}: ChoiceCardProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { foreground } = TONES[tone];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}, ${description}`}
      onPress={onPress}
    >
      <Card style={[styles.card, isSelected && { borderColor: colors[foreground] }]}>
        {!isCompact && <IconBadge icon={icon} tone={tone} size={44} />}
        <View style={styles.text}>
          <Text preset="bodyStrong">{title}</Text>
          <Text preset="detail" color="textMuted">
            {description}
          </Text>
        </View>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? foreground : 'textMuted'}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: 1.5 },
  text: { flex: 1, gap: 2 },
});
