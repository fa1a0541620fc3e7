import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '../theme/tokens';
import { Text } from './Text';

interface CardHeaderProps {
  title: string;
  value?: string;
  valueColor?: ColorName;
}

export function CardHeader({ title, value, valueColor = 'textMuted' }: CardHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" preset="bodyStrong">
        {title}
      </Text>
      {value !== undefined && (
        <Text preset="label" color={valueColor}>
          {value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
