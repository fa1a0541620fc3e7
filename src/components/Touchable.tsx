import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type HostInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useLastPressedViewRef } from '../services/useFocusRestoration';
import { MIN_TOUCH_SIZE } from '../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<HostInstance>;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch size and a pressed state. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const lastPressedViewRef = useLastPressedViewRef();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => {
        lastPressedViewRef.current = event.currentTarget as HostInstance;
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
