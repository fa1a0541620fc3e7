import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { useFontStyle } from '../theme/useTheme';
import { Text } from './Text';
import { useIsCompactLayout } from './useIsCompactLayout';

const COMPACT_TITLE_SCALE = 0.92;

interface TabHeaderProps {
  title: string;
  overline?: string;
  /** IconButtons. */
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const gap = isCompact ? SPACING.xs : SPACING.sm;
  const fontSize = useFontStyle('title').fontSize * (isCompact ? COMPACT_TITLE_SCALE : 1);
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <Text preset="label" color="textMuted" maxScale={1.3}>
            {overline}
          </Text>
        )}
        <Text
          role="heading"
          preset="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ fontSize }}
        >
          {title}
        </Text>
      </View>
      <View style={[styles.actions, { gap }]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actions: { flexDirection: 'row' },
});
