import { Switch } from 'react-native';

import { usePalette } from '@/shared/theme/palette';

export function SwitchKnob({ on }: { on: boolean }) {
  const { edge, flame } = usePalette();
  return (
    <Switch
      value={on}
      trackColor={{ false: edge, true: flame }}
      ios_backgroundColor={edge}
      thumbColor="white"
    />
  );
}
