import { useState } from 'react';
import { Modal, type ModalProps, Platform } from 'react-native';

import { useInputMethodKey } from './useInputMethodKey';

/** A clear layer over the whole window, the system's bars included. */
export function WindowModal({ onRequestClose, ...props }: ModalProps) {
  const wasInputMethodKey = useInputMethodKey();
  // Even a closed modal has its cost, and a list may have one in each row.
  const [wasOpened, setWasOpened] = useState(false);
  if (props.visible !== false && !wasOpened) setWasOpened(true);
  if (!wasOpened) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // On the web a modal is no dialog, and traps no focus, until its own animation has ended.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      // The Escape that cancels an input method's word is not meant for the modal.
      onRequestClose={(event) => wasInputMethodKey() || onRequestClose?.(event)}
      {...props}
    />
  );
}
