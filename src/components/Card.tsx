import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
