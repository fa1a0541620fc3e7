import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import type { HostInstance } from 'react-native';
import { RADII, type ColorName } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  hasBackground?: boolean;
  isDisabled?: boolean;
  ref?: Ref<HostInstance>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  hasBackground = true,
  isDisabled,
  ref,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      ref={ref}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, hasBackground && styles.background]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  background: { backgroundColor: colors.surfaceMuted },
}));
