import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

export function ImportHeading({ overline, title }: { overline: string; title: string }): ReactNode {
  return (
    <View>
      <Text preset="label" color="textMuted">
        {overline}
      </Text>
      <Text role="heading" preset="title">
        {title}
      </Text>
    </View>
  );
}
