import { useEffect } from 'react';
import { Alert } from 'react-native';

import type { OpenQuestion } from './confirm';

/** The system's alert, which also shows over an open sheet. */
export function QuestionDialog({ question }: { question: OpenQuestion }) {
  useEffect(() => {
    const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  }, [question]);

  return null;
}
