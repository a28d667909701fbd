import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { askToConfirm } from '@/shared/components/feedback/confirm';
import { goBack } from '@/shared/utils/goBack';

import { useBrowserExitGuard } from './useBrowserExitGuard';

export const askToDiscard = () =>
  askToConfirm({
    title: 'Discard changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/**
 * Asks before a screen with unsaved input is left. After saving, call the returned `leave`: it goes back,
 * or runs the navigation that it is given, without the question.
 */
export function useDiscardGuard(dirty: boolean) {
  const navigation = useNavigation();
  const saved = useRef(false);
  const mayLeave = useCallback(async () => saved.current || askToDiscard(), []);

  usePreventRemove(dirty, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  useBrowserExitGuard(dirty, mayLeave);

  return function leave(navigate: () => void = goBack) {
    saved.current = true;
    navigate();
  };
}
