import KeyRound from 'lucide-react-native/icons/key-round';
import type { ComponentProps, ReactNode } from 'react';
import { TextField } from '../../components/form/TextField';

export function PassphraseField(props: ComponentProps<typeof TextField>): ReactNode {
  return (
    <TextField
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      icon={KeyRound}
      {...props}
    />
  );
}
