import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

interface PreviewRowProps {
  accessibilityLabel: string;
  style: ViewStyle;
  children: ReactNode;
}

/** A read-only ListGroup row that a screen reader announces as one element. */
export function PreviewRow({ accessibilityLabel, style, children }: PreviewRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={[styles.row, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    paddingVertical: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
