import { AccessibilityInfo, type View } from 'react-native';

export const moveFocusTo = (control: View) => AccessibilityInfo.sendAccessibilityEvent(control, 'focus');

/** Whether the member goes from control to control, which takes longer than a tap. */
export const stepsThroughControls = () => AccessibilityInfo.isScreenReaderEnabled();
