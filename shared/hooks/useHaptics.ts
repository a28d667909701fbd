import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { useMember } from './useMember';

const FELT = {
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  tap: () => void selectionAsync(),
};

const STILL: typeof FELT = { success: () => undefined, tap: () => undefined };

export const useHaptics = () => (useMember().preferences.haptics ? FELT : STILL);
