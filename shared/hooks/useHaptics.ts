import * as Haptics from 'expo-haptics';

import { useMember } from './useMember';

const FELT = {
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  tap: () => void Haptics.selectionAsync(),
};

const STILL: typeof FELT = { success: () => undefined, tap: () => undefined };

export const useHaptics = () => (useMember().preferences.haptics ? FELT : STILL);
