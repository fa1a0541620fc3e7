import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '../../theme/tokens';
import { InlineIcon } from '../InlineIcon';
import { Text } from '../Text';
import { PreviewRow } from './PreviewRow';

interface OmissionRowProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
}

/** A ListGroup row that names a part of the source that is not imported. */
export function OmissionRow({
  icon,
  color = 'textMuted',
  title,
  message,
}: OmissionRowProps): ReactNode {
  return (
    <PreviewRow accessibilityLabel={`${title}: ${message}`} style={styles.row}>
      <InlineIcon icon={icon} color={color} preset="bodyStrong" />
      <View style={styles.text}>
        <Text preset="bodyStrong">{title}</Text>
        <Text preset="detail" color="textMuted">
          {message}
        </Text>
      </View>
    </PreviewRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md },
  text: { flex: 1 },
});
