import { StyleSheet } from 'react-native';

// Styles and not classes: on phones NativeWind remounts a view whose shadow class comes and goes.
export const { RESTING_SHADOW, FLOATING_SHADOW } = StyleSheet.create({
  RESTING_SHADOW: { boxShadow: '0 4px 14px rgba(74, 30, 8, 0.05)' },
  FLOATING_SHADOW: { boxShadow: '0 8px 28px rgba(23, 10, 3, 0.22)' },
});
