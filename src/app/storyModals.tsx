import { CompareScreen } from '../features/compare/CompareScreen';
import { ShareCardScreen } from '../features/shareCard/ShareCardScreen';
import { RecapScreen } from '../features/stories/recap/RecapScreen';
import { StoryScreen } from '../features/stories/StoryScreen';
import type { StoryRoute } from '../navigation/storyRoutes';
import type { ModalScreens } from './modalScreens';

export const STORY_MODALS: Pick<ModalScreens, StoryRoute['name']> = {
  story: { Screen: StoryScreen, presentation: 'editor' },
  recap: { Screen: RecapScreen, presentation: 'editor' },
  compare: { Screen: CompareScreen, presentation: 'editor' },
  shareCard: { Screen: ShareCardScreen, presentation: 'editor' },
};
