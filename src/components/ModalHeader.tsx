import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentModal } from '../navigation/useNavigation';
import { useInitialFocus } from '../services/useInitialFocus';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ModalHeaderProps {
  title?: string;
  /** One IconButton. */
  action?: ReactNode;
}

export function ModalHeader({ title, action }: ModalHeaderProps): ReactNode {
  const { presentation, requestClose } = useCurrentModal();
  const closeButtonRef = useInitialFocus();
  const isEditor = presentation === 'editor';

  return (
    <View style={styles.header}>
      <IconButton
        ref={closeButtonRef}
        icon={isEditor ? X : ChevronLeft}
        label={isEditor ? 'Close' : 'Back'}
        onPress={requestClose}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" preset="bodyStrong" align="center" maxScale={1.4} numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
