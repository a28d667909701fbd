import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useColorScheme } from 'react-native';

import type { ProviderButtonProps } from './AppleButton';

const { BLACK, WHITE } = AppleAuthenticationButtonStyle;

/** The App Store asks for the system's own button. */
export function AppleButton({ disabled, onPress }: ProviderButtonProps) {
  const dark = useColorScheme() === 'dark';
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={dark ? WHITE : BLACK}
      cornerRadius={16}
      style={{ height: 52, opacity: disabled ? 0.4 : 1 }}
      onPress={() => disabled || onPress()}
    />
  );
}
