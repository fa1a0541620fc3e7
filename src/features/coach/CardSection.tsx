import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { SPACING, type ColorName } from '../../theme/tokens';

interface CardSectionProps {
  title: string;
  color: ColorName;
  caption?: string;
  footnote?: string;
  children: ReactNode;
}

export function CardSection({
  title,
  color,
  caption,
  footnote,
  children,
}: CardSectionProps): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" preset="heading" color={color}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text preset="detail" color="textMuted">
            {caption}
          </Text>
        )}
      </View>
      {children}
      {footnote !== undefined && (
        <Text preset="detail" color="textMuted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginBottom: SPACING.xs,
  },
});
