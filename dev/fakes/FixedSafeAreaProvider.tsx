import type { ReactNode } from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
  type Rect,
} from 'react-native-safe-area-context';

export const PHONE_FRAME: Rect = { x: 0, y: 0, width: 390, height: 844 };
export const PHONE_INSETS: EdgeInsets = { top: 47, right: 0, bottom: 34, left: 0 };

interface FixedSafeAreaProviderProps {
  frame?: Rect;
  insets?: EdgeInsets;
  children?: ReactNode;
}

export function FixedSafeAreaProvider({
  frame = PHONE_FRAME,
  insets = PHONE_INSETS,
  children,
}: FixedSafeAreaProviderProps): ReactNode {
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
