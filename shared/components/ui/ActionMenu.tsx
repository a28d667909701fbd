import { useRef } from 'react';
import { Platform, View } from 'react-native';

import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export type MenuAction = { label: string; icon: IconName; onPress: () => void; destructive?: boolean };

type Props = { visible: boolean; title: string; actions: readonly MenuAction[]; onClose: () => void };

/** Closes itself, then runs the chosen action. Keep it mounted, and switch `visible`. */
export function ActionMenu({ visible, title, actions, onClose }: Props) {
  const waiting = useRef<MenuAction | null>(null);

  function choose(action: MenuAction) {
    onClose();
    // iOS drops an alert, picker or sheet that is opened while this one is still leaving.
    if (Platform.OS === 'ios') waiting.current = action;
    else action.onPress();
  }

  function runWaiting() {
    waiting.current?.onPress();
    waiting.current = null;
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onDismiss={runWaiting}>
      <View className="-mx-4">
        {actions.map((action) => (
          <Row
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone={action.destructive ? 'failed' : 'quiet'}
            chevron={false}
            onPress={() => choose(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
