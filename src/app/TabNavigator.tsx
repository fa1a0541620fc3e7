import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { TabView } from 'react-native-tab-view';
import { useProfile } from '../database/useJournal';
import type { TabKey } from '../navigation/routes';
import {
  ScreenVisibilityContext,
  useIsScreenVisible,
  useNavigation,
} from '../navigation/useNavigation';
import { useBackButton } from '../services/useBackButton';
import { TabBar } from './TabBar';
import { getTabs, type Tab } from './tabs';

function TabScene({ tab, isSelected }: { tab: Tab; isSelected: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  const isUncovered = useIsScreenVisible();
  // The tab bar covers the bottom inset.
  const sceneInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={sceneInsets}>
      <ScreenVisibilityContext value={isSelected && isUncovered}>
        <tab.Screen />
      </ScreenVisibilityContext>
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator({ tabKey }: { tabKey: TabKey }): ReactNode {
  const { selectTab } = useNavigation();
  const { width } = useSafeAreaFrame();
  const tabs = getTabs(useProfile().glp1Mode);
  const index = Math.max(
    tabs.findIndex(({ key }) => key === tabKey),
    0,
  );
  const selectedTab = tabs[index];
  useBackButton(() => selectTab('home'), index > 0);

  return (
    <View style={styles.container}>
      <TabView
        lazy
        animationEnabled={false}
        swipeEnabled={false}
        initialLayout={{ width }}
        navigationState={{ index, routes: tabs }}
        // Swiping is off, so the pager reports only indexes that are stale after `tabs` changes.
        onIndexChange={() => undefined}
        renderScene={({ route }) => <TabScene tab={route} isSelected={route === selectedTab} />}
        renderTabBar={() => null}
      />
      <TabBar tabs={tabs} selectedTab={selectedTab} onSelectTab={selectTab} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
