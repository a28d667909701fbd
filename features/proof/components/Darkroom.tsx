import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WindowModal } from '@/shared/components/ui/WindowModal';

import { OverlayButton } from './OverlayButton';

type Props = { visible: boolean; label: string; onClose(): void; children: ReactNode };

/** The whole screen in black, in either theme, for the camera or one photo. */
export function Darkroom({ visible, label, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <WindowModal aria-label={label} visible={visible} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View
        onAccessibilityEscape={onClose}
        className="flex-1 bg-black"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <View className="flex-1">
          <OverlayButton
            icon="close"
            label="Close"
            onPress={onClose}
            className="absolute left-4 top-2 z-10"
          />
          {children}
        </View>
      </View>
    </WindowModal>
  );
}
