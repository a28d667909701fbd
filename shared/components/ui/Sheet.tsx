import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusReturn } from './FocusReturn';
import { FormScrollView } from './FormScrollView';
import { HomeBarSpacer } from './HomeBarSpacer';
import { IconButton } from './IconButton';
import { Scrim } from './Scrim';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { WindowModal } from './WindowModal';

type Props = {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** On iOS, called once the sheet has left the screen. */
  onDismiss?: () => void;
  children: ReactNode;
};

export function Sheet({ visible, title, onClose, onDismiss, children }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <WindowModal aria-label={title} visible={visible} onRequestClose={onClose} onDismiss={onDismiss}>
      <FocusReturn />
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + 24 }}
      >
        <Scrim onPress={onClose} />
        <SlideIn from={80}>
          <View
            onAccessibilityEscape={onClose}
            className="page-column shrink rounded-t-[28px] border border-b-0 border-line bg-card px-0"
          >
            <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
              <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.5} className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label="Close" tone="quiet" onPress={onClose} />
            </View>
            <FormScrollView contentContainerClassName="gap-4 px-4 pb-4 pt-1">{children}</FormScrollView>
            <HomeBarSpacer />
          </View>
        </SlideIn>
      </KeyboardAvoidingView>
    </WindowModal>
  );
}
