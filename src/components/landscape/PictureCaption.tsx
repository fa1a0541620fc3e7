import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Scrim } from '../photos/Scrim';

interface PictureCaptionProps {
  /** A photo needs a scrim. The ground of a TrendLandscape is dark enough without one. */
  isOnPhoto: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Holds `onScrim` text along the bottom of a photo or a landscape. */
export function PictureCaption({ isOnPhoto, ...viewProps }: PictureCaptionProps): ReactNode {
  return isOnPhoto ? <Scrim fadeHeight={52} {...viewProps} /> : <View {...viewProps} />;
}
