import { useMemo, useState, type ReactNode } from 'react';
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
import { TabReselectionCountContext } from '../navigation/useTabReselection';
import { useBackButton } from '../services/useBackButton';
import { TabBar } from './TabBar';
import { ALL_TABS, getVisibleTabs, type Tab } from './tabs';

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

/** Rendered before the tabs, so that a tab's own Back handler takes precedence. */
function BackToHomeHandler(): ReactNode {
  const { selectTab } = useNavigation();
  useBackButton(() => selectTab('home'));
  return null;
}

export function TabNavigator({ tabKey }: { tabKey: TabKey }): ReactNode {
  const { selectTab } = useNavigation();
  const { width } = useSafeAreaFrame();
  const visibleTabs = getVisibleTabs(useProfile().glp1Mode);
  const selectedTab = visibleTabs.find(({ key }) => key === tabKey) ?? visibleTabs[0];
  const index = ALL_TABS.findIndex((tab) => tab === selectedTab);
  const [reselectionCounts, setReselectionCounts] = useState<Partial<Record<TabKey, number>>>({});

  function handleTabPress(pressedKey: TabKey): void {
    if (pressedKey === tabKey) {
      setReselectionCounts((counts) => ({ ...counts, [tabKey]: (counts[tabKey] ?? 0) + 1 }));
    }
    selectTab(pressedKey);
  }

  return (
    <View style={styles.container}>
      {index > 0 && <BackToHomeHandler />}
      <TabView
        lazy
        animationEnabled={false}
        swipeEnabled={false}
        initialLayout={{ width }}
        // A hidden tab keeps an empty page: inserting one would race with the native page command.
        navigationState={{ index, routes: ALL_TABS }}
        // Swiping is off, so the pager only reports the index that it was given.
        onIndexChange={() => undefined}
        renderScene={({ route }) =>
          visibleTabs.includes(route) && (
            <TabReselectionCountContext value={reselectionCounts[route.key] ?? 0}>
              <TabScene tab={route} isSelected={route === selectedTab} />
            </TabReselectionCountContext>
          )
        }
        renderTabBar={() => null}
      />
      <TabBar tabs={visibleTabs} selectedTab={selectedTab} onSelectTab={handleTabPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
