import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';

interface InfoCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function InfoCard({ icon, title, message }: InfoCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <InlineIcon preset="bodyStrong" icon={icon} color="primary" />
        <Text role="heading" preset="bodyStrong" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text preset="detail" color="textMuted">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
});
