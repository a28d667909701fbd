import { Modal, type ModalProps, Platform } from 'react-native';

/** A clear layer over the whole window, the system's bars included. */
export const WindowModal = (props: ModalProps) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    // On the web a modal is no dialog, and traps no focus, until its own animation has ended.
    animationType={Platform.OS === 'web' ? 'none' : 'fade'}
    {...props}
  />
);
