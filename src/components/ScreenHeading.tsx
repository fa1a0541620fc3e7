import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';

interface ScreenHeadingProps {
  overline?: string;
  title: string;
  message?: string;
}

export function ScreenHeading({ overline, title, message }: ScreenHeadingProps): ReactNode {
  return (
    <View>
      {overline !== undefined && (
        <Text preset="label" color="textMuted">
          {overline}
        </Text>
      )}
      <Text role="heading" preset="title">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
