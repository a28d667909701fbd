import { Platform, Pressable, type PressableProps } from 'react-native';

type Props = Omit<PressableProps, 'onPress'> & { onPress: () => void };

// react-native-web presses only buttons with the space bar; radios, checkboxes and switches need it too.
const pressOnSpace = (onPress: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});

/** The base of whatever can be pressed: it has a role, and dims under the finger. */
export function Tappable({ role = 'button', className = '', onPress, ...props }: Props) {
  const needsSpaceBar = Platform.OS === 'web' && props['aria-checked'] !== undefined && !props.disabled;
  return (
    <Pressable
      role={role}
      className={`active:opacity-60 web:select-none ${className}`}
      onPress={() => onPress()}
      {...(needsSpaceBar && pressOnSpace(onPress))}
      {...props}
    />
  );
}
