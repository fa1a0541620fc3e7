import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { TextButton, type LabeledAction } from './TextButton';

interface NoticeProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: Tone;
  action?: LabeledAction;
  onDismiss?: () => void;
}

export function Notice({
  icon,
  title,
  message,
  tone = 'notice',
  action,
  onDismiss,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <InlineIcon
        preset={title === undefined ? 'detail' : 'bodyStrong'}
        icon={icon}
        color={foreground}
      />
      <View style={styles.body}>
        {title !== undefined && <Text preset="bodyStrong">{title}</Text>}
        <Text preset="detail">{message}</Text>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={tone === 'neutral' ? 'primary' : foreground} />
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            icon={X}
            label="Dismiss"
            color="textMuted"
            hasBackground={false}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  body: { flex: 1, gap: 2 },
  action: { alignItems: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  dismissButton: { margin: -SPACING.md },
});
