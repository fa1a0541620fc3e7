import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';

/** In a visible field, the default keyboard replaces quotes on iOS and learns words on Android. */
const VISIBLE_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export function PassphraseField(props: ComponentProps<typeof TextField>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      keyboardType={isVisible ? VISIBLE_KEYBOARD_TYPE : 'default'}
      autoCapitalize="none"
      autoCorrect={false}
      icon={KeyRound}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          color="textMuted"
          hasBackground={false}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
