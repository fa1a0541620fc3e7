export type StoryRoute = { name: 'story'; chapterId?: string };
