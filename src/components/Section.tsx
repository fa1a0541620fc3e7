import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';
import { TextButton, type LabeledAction } from './TextButton';

interface SectionProps {
  title: string;
  action?: LabeledAction;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" preset="label" color="textMuted" style={styles.title}>
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.md },
  content: { gap: SPACING.md },
});
