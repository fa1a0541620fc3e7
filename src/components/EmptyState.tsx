import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

interface EmptyStateProps {
  /** Usually a SceneFan, or an IconBadge of size 64. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** The action that fills the screen. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.illustration}>{illustration}</View>
      <View style={styles.text}>
        <Text role="heading" preset="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl },
  illustration: { alignItems: 'center', paddingVertical: SPACING.sm },
  text: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
