import { StoryScreen } from '../features/stories/StoryScreen';
import type { StoryRoute } from '../navigation/storyRoutes';
import type { ModalScreens } from './modalScreens';

export const STORY_MODALS: Pick<ModalScreens, StoryRoute['name']> = {
  story: { Screen: StoryScreen, presentation: 'editor' },
};
