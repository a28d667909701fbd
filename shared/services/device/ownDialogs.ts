import { Platform } from 'react-native';

let open = 0;

/**
 * Runs something that puts one of the system's pickers or dialogs over the app. Android reports those
 * as the app going to the background, and a focus session must not take that for leaving.
 */
export async function withOwnDialog<Result>(show: () => Promise<Result>) {
  open += 1;
  try {
    return await show();
  } finally {
    open -= 1;
  }
}

export const ownDialogIsOpen = () => open > 0;

/** iOS is only 'inactive' under a dialog, a call's banner or Control Centre, so there 'background' is always leaving. */
export const leftForOwnDialog = () => Platform.OS !== 'ios' && ownDialogIsOpen();
