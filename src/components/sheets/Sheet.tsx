import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../services/useBackButton';
import { useFocusRestoration } from '../../services/useFocusRestoration';
import { useInitialFocus } from '../../services/useInitialFocus';
import { SPACING, TRANSITION_DURATION_MS } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useEntranceStyle } from '../useEntranceStyle';

const CORNER_RADIUS = 28;

interface SheetProps {
  title: string;
  onDismiss: () => void;
  footer?: ReactNode;
  /** Pass false when `children` is a virtualized list. The sheet then takes the full height. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet for a choice or a confirmation. Text input belongs in a modal route. */
export function Sheet({
  title,
  onDismiss,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeButtonRef = useInitialFocus();
  const entranceStyle = useEntranceStyle('bottom');
  useBackButton(onDismiss);
  useFocusRestoration();

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => onDismiss()}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS / 2)}
      style={[StyleSheet.absoluteFill, styles.layer, { paddingTop: insets.top + SPACING.md }]}
    >
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss()} style={styles.fill} />
      </Animated.View>
      <Animated.View
        style={[
          styles.sheet,
          entranceStyle,
          !isScrollable && styles.fill,
          { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" preset="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton ref={closeButtonRef} icon={X} label="Close" onPress={onDismiss} />
        </View>
        {isScrollable ? (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { justifyContent: 'flex-end' },
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
}));
