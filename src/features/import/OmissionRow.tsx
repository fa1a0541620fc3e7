import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING, type ColorName } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

interface OmissionRowProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
}

/** A ListGroup row that names a part of the file that is not imported. */
export function OmissionRow({
  icon,
  color = 'textMuted',
  title,
  message,
}: OmissionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${title}: ${message}`} style={styles.row}>
      <Icon icon={icon} color={color} />
      <View style={styles.text}>
        <Text preset="bodyStrong">{title}</Text>
        <Text preset="detail" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
}));
