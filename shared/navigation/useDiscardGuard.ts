import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { askToConfirm } from '@/shared/feedback/confirm';

import { goBack } from './goBack';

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

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !dirty) return;
    const askBeforeUnload = (event: Event) => {
      if (!saved.current) event.preventDefault();
    };
    window.addEventListener('beforeunload', askBeforeUnload);
    return () => window.removeEventListener('beforeunload', askBeforeUnload);
  }, [dirty]);

  return function leave(navigate: () => void = goBack) {
    saved.current = true;
    navigate();
  };
}
