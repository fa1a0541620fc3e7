import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { FieldError } from '../form/FieldError';

/** Content that belongs to the ListRow above it. */
export function RowFooter({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

export function RowError({ message }: { message: string | undefined }): ReactNode {
  return (
    message !== undefined && (
      <RowFooter>
        <FieldError message={message} />
      </RowFooter>
    )
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -SPACING.sm, paddingBottom: SPACING.lg },
});
