import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { TabKey } from '../navigation/routes';
import { RADII, SPACING } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import type { Tab } from './tabs';

interface TabBarProps {
  tabs: readonly Tab[];
  selectedTab: Tab | undefined;
  onSelectTab: (tabKey: TabKey) => void;
}

export function TabBar({ tabs, selectedTab, onSelectTab }: TabBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACING.sm);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {tabs.map((tab) => {
        const isSelected = tab === selectedTab;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={tab.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelectTab(tab.key)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={tab.glyph} color={color} size={22} />
            </View>
            <Text preset="caption" color={color} maxScale={1.15}>
              {tab.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryMuted },
}));
