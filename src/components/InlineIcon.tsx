import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextPreset } from '../theme/tokens';
import { useFontStyle, useTheme } from '../theme/useTheme';
import { DEFAULT_ICON_SIZE, Icon, type IconProps } from './Icon';

const MAX_ICON_SCALE = 1.3;

interface InlineIconProps extends IconProps {
  /** The preset of the text beside the icon. */
  preset: TextPreset;
}

/** An icon that grows with the system text size, centered in the height of one line of text. */
export function InlineIcon({
  preset,
  size = DEFAULT_ICON_SIZE,
  ...iconProps
}: InlineIconProps): ReactNode {
  const { lineHeight } = useFontStyle(preset);
  const scale = Math.min(useTheme().fontScale, MAX_ICON_SCALE);
  return (
    <View style={[styles.line, { height: lineHeight }]}>
      <Icon {...iconProps} size={Math.round(size * scale)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
});
