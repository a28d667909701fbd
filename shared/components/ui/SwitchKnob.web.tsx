import { View } from 'react-native';

/** Drawn, because the web's Switch is an input, which can't sit inside the row that is the control. */
export function SwitchKnob({ on }: { on: boolean }) {
  return (
    <View className={`w-[50px] rounded-full p-[3px] transition-colors ${on ? 'bg-flame' : 'bg-edge'}`}>
      <View
        className="h-6 w-6 rounded-full bg-white motion-safe:transition-transform"
        style={{ transform: [{ translateX: on ? 20 : 0 }] }}
      />
    </View>
  );
}
