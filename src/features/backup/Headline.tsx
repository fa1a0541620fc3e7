import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';

interface HeadlineProps {
  overline?: string;
  title: string;
  message?: string;
}

export function Headline({ overline, title, message }: HeadlineProps): ReactNode {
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
