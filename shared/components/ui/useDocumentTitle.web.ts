import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function useDocumentTitle(title: string) {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Upheld`;
    }, [title]),
  );
}
