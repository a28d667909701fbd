import { View } from 'react-native';

import { RowSummary, type RowSummaryProps } from './RowSummary';
import { SwitchKnob } from './SwitchKnob';
import { Tappable } from './Tappable';

type Props = Omit<RowSummaryProps, 'value'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, disabled = false, ...summary }: Props) {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`row-box ring-inside ${disabled ? 'opacity-50' : ''}`}
    >
      <RowSummary {...summary} />
      <View aria-hidden className="pointer-events-none">
        <SwitchKnob on={value} />
      </View>
    </Tappable>
  );
}
