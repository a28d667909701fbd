import { View } from 'react-native';

import type { ChoiceProps } from '@/shared/components/ui/choice';
import type { IconName } from '@/shared/components/ui/Icon';
import { Row } from '@/shared/components/ui/Row';
import { Segmented } from '@/shared/components/ui/Segmented';

type Props<Value> = ChoiceProps<Value> & { icon: IconName; subtitle: string };

export function ChoiceRow<Value>({ icon, subtitle, ...choice }: Props<Value>) {
  return (
    <View>
      <Row icon={icon} title={choice.label} subtitle={subtitle} />
      <View className="px-4 pb-4">
        <Segmented {...choice} />
      </View>
    </View>
  );
}
