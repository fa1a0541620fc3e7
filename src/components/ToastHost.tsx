import Check from 'lucide-react-native/icons/check';
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../services/useRequiredContext';
import { useServices } from '../services/useServices';
import { RADII, SPACING, TRANSITION_DURATION_MS } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 2500;
/** Clears the tab bar and a screen's footer. */
const TOAST_BOTTOM_OFFSET = 80;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | undefined>(undefined);

/** Returns a function that confirms a completed action with a brief message and a haptic. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { clock, haptics, screenReader } = useServices();
  const [toast, setToast] = useState<{ message: string; expiryEpochMs: number }>();

  const showToast = useCallback<ShowToast>(
    (message) => {
      haptics.playConfirmation();
      screenReader.announceText(message);
      setToast({ message, expiryEpochMs: clock.getEpochMs() + TOAST_DURATION_MS });
    },
    [clock, haptics, screenReader],
  );
  useEffect(
    () => toast && clock.scheduleCallback(toast.expiryEpochMs, () => setToast(undefined)),
    [clock, toast],
  );

  /** A touch can open a sheet beneath the toast. Returning false leaves the touch to its target. */
  function dismissToast(): boolean {
    setToast(undefined);
    return false;
  }

  return (
    <ToastContext value={showToast}>
      <View onStartShouldSetResponderCapture={dismissToast} style={styles.content}>
        {children}
      </View>
      <View style={[styles.layer, { bottom: insets.bottom + TOAST_BOTTOM_OFFSET }]}>
        {toast && (
          <Animated.View
            entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
            exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
            style={styles.toast}
          >
            <Icon icon={Check} color="background" size={16} />
            <Text preset="label" color="background" style={styles.message}>
              {toast.message}
            </Text>
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1 },
  layer: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));
