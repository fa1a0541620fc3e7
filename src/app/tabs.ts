import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import House from 'lucide-react-native/icons/house';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Syringe from 'lucide-react-native/icons/syringe';
import { memo, type ComponentType } from 'react';
import { ChartsScreen } from '../features/charts/ChartsScreen';
import { DosesScreen } from '../features/doses/DosesScreen';
import { TimelineScreen } from '../features/timeline/TimelineScreen';
import type { TabKey } from '../navigation/routes';
import { HomeTab } from './HomeTab';
import { SettingsTab } from './SettingsTab';

export interface Tab {
  key: TabKey;
  title: string;
  glyph: LucideIcon;
  /** Memoized, so that a navigation change does not render every mounted tab again. */
  Screen: ComponentType;
}

export const ALL_TABS: Tab[] = [
  { key: 'home', title: 'Home', glyph: House, Screen: memo(HomeTab) },
  { key: 'timeline', title: 'Timeline', glyph: BookOpen, Screen: memo(TimelineScreen) },
  { key: 'charts', title: 'Charts', glyph: ChartSpline, Screen: memo(ChartsScreen) },
  { key: 'doses', title: 'Doses', glyph: Syringe, Screen: memo(DosesScreen) },
  { key: 'settings', title: 'Settings', glyph: Settings2, Screen: memo(SettingsTab) },
];
const TABS_WITHOUT_DOSES = ALL_TABS.filter(({ key }) => key !== 'doses');

export function getVisibleTabs(glp1Mode: boolean): Tab[] {
  return glp1Mode ? ALL_TABS : TABS_WITHOUT_DOSES;
}
