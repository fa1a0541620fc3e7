import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING, type Tone } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?: () => void;
  /** Replaces the chevron. It may be a control only in a row without `onPress`. */
  accessory?: ReactNode;
}

/** A row of a ListGroup. Its accessible name is `title, value, subtitle`. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  onPress,
  accessory = onPress && <Icon icon={ChevronRight} color="textMuted" />,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text color={tone === 'danger' ? 'danger' : 'text'} style={styles.wrappingText}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="textMuted" style={styles.wrappingText}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text preset="detail" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = [title, value, subtitle].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1, paddingVertical: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  wrappingText: { flexShrink: 1 },
}));
