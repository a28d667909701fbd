import type { Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';

import { useTapGuard } from './useTapGuard';

type Props = Omit<PressableProps, 'onPress'> & {
  onPress: () => void;
  /** The words on it, if they can change. A double tap then does not press it again under the new ones. */
  caption?: string;
  ref?: Ref<View>;
};

// react-native-web presses only buttons with the space bar; radios, checkboxes and switches need it too.
const pressOnSpace = (onPress: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});

/** The base of whatever can be pressed: it has a role, dims under the finger and is safe to double-tap. */
export function Tappable({ role = 'button', className = '', onPress, caption, ...props }: Props) {
  const press = useTapGuard(onPress, [caption, props['aria-label'], props['aria-checked']].join());
  const needsSpaceBar = Platform.OS === 'web' && props['aria-checked'] !== undefined && !props.disabled;
  return (
    <Pressable
      role={role}
      className={`active:opacity-60 web:select-none ${className}`}
      onPress={press}
      // Without this, VoiceOver presses by faking a touch.
      onAccessibilityTap={props.disabled ? undefined : () => onPress()}
      {...(needsSpaceBar && pressOnSpace(onPress))}
      {...props}
    />
  );
}
