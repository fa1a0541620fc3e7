import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardContent } from '../../../domain/shareCard/cardTypes';
import { CardText } from './CardText';

export function CardFooter({ content, color }: { content: CardContent; color: string }): ReactNode {
  return (
    <View style={styles.footer}>
      <CardText variant="label" color={color} text={content.dateLabel} />
      <CardText variant="label" color={color} text={content.brandLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', justifyContent: 'space-between' },
});
