import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { Tappable } from '@/shared/components/ui/Tappable';
import { WindowModal } from '@/shared/components/ui/WindowModal';

type OverlayButtonProps = { icon: IconName; label: string; onPress(): void; className?: string };

/** A round button that can be seen on any picture. */
export function OverlayButton({ icon, label, onPress, className = '' }: OverlayButtonProps) {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full border border-white/25 bg-black/60 ${className}`}
    >
      <Icon name={icon} color="white" />
    </Tappable>
  );
}

type Props = { visible: boolean; label: string; onClose(): void; children: ReactNode };

/** The whole screen in black, in either theme, for the camera or one photo. */
export function FullScreenModal({ visible, label, onClose, children }: Props) {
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
