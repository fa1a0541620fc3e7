import { useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabReselection } from '../navigation/useTabReselection';
import { SPACING } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { useLayoutSize } from './useLayoutSize';

interface ScreenProps {
  /** A TabHeader or ModalHeader. It does not scroll. */
  header?: ReactNode;
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a virtualized list. It then gets no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Handles safe areas, scrolling and the keyboard for every screen. */
export function Screen({ header, footer, isScrollable = true, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: footerHeight, onLayout: onFooterLayout } = useLayoutSize();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  useTabReselection(() => scrollViewRef.current?.scrollTo({ y: 0 }));
  const contentPadding = { paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) };
  const footerPadding = { paddingBottom: Math.max(insets.bottom, SPACING.md) };

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight + SPACING.xl}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentPadding}
        >
          <View style={styles.content}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: footerPadding.paddingBottom - SPACING.md }}>
          <View onLayout={onFooterLayout} style={[styles.footer, footerPadding]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  fixedContent: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
  },
}));
