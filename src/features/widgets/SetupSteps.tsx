import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

export function SetupSteps({ steps }: { steps: readonly string[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View aria-hidden style={styles.badge}>
            <Text preset="label" color="primary" maxScale={1.3}>
              {index + 1}
            </Text>
          </View>
          <Text preset="detail" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryMuted,
  },
  text: { flex: 1 },
}));
