import { useCallback } from 'react';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { useSheet } from './SheetHost';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'primary' | 'dose' | 'danger';
}

/** Returns a function that asks a question in a sheet, and resolves to true on confirmation. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const showSheet = useSheet();
  return useCallback(
    async ({ title, message, confirmLabel, cancelLabel = 'Cancel', variant }) => {
      const isConfirmed = await showSheet<boolean>((closeSheet) => (
        <Sheet
          title={title}
          onDismiss={closeSheet}
          footer={
            <>
              <Button label={confirmLabel} variant={variant} onPress={() => closeSheet(true)} />
              <Button label={cancelLabel} variant="neutral" onPress={closeSheet} />
            </>
          }
        >
          <Text color="textMuted">{message}</Text>
        </Sheet>
      ));
      return isConfirmed === true;
    },
    [showSheet],
  );
}
