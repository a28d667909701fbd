import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS tells before the keyboard moves.
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardOpen() {
  const [open, setOpen] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${TENSE}Show`, () => setOpen(true)),
      Keyboard.addListener('keyboardWillHide', () => setOpen(false)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  return open;
}
