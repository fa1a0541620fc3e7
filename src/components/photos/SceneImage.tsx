import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import beach from '../../../assets/illustrations/beach.jpg';
import dusk from '../../../assets/illustrations/dusk.jpg';
import meal from '../../../assets/illustrations/meal.jpg';
import trail from '../../../assets/illustrations/trail.jpg';

const SCENE_SOURCES = { beach, dusk, meal, trail };

export type SceneName = keyof typeof SCENE_SOURCES;

/** A bundled illustration that fills its parent. */
export function SceneImage({ name }: { name: SceneName }): ReactNode {
  return <Image aria-hidden source={SCENE_SOURCES[name]} style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%' },
});
