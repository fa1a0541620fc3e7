import type { CardSubject } from '../domain/shareCard/cardTypes';

export type StoryRoute =
  | { name: 'story'; chapterId?: string }
  | { name: 'recap'; year: number }
  | { name: 'compare' }
  /** `subject` defaults to the latest weigh-in. */
  | { name: 'shareCard'; subject?: CardSubject };
