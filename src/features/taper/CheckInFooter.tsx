import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { CheckInForm } from './useCheckInForm';

/** The button stays mounted and enabled after a save, so it keeps the screen reader's focus. */
export function CheckInFooter({ form }: { form: CheckInForm }): ReactNode {
  return (
    <>
      {form.hasErrors && (
        <Text preset="caption" color="danger" align="center" maxScale={1.4}>
          Choose hunger and weight, then save.
        </Text>
      )}
      <Button
        label={form.isSaved ? 'Saved for today' : 'Save check-in'}
        icon={form.isSaved ? Check : undefined}
        variant={form.isSaved ? 'doseMuted' : 'dose'}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
