import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GROUP_SEATS } from '@/domain/input/limits';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';

export const SeatsSection = ({ taken, children }: { taken: number; children: ReactNode }) => (
  <View className="gap-3">
    <SectionHeading title="Members" detail={`${taken} of ${GROUP_SEATS} seats`} />
    <RowGroup>{children}</RowGroup>
  </View>
);

/** `onAdd` is for the group's creator. */
export const RulesSection = ({ onAdd, children }: { onAdd?: () => void; children: ReactNode[] }) => (
  <View className="gap-3">
    <SectionHeading title="Recurring commitments" />
    <RowGroup>
      {children}
      {onAdd ? (
        <Row
          icon="add"
          title="Add a commitment"
          subtitle={children.length === 0 ? 'Daily, weekly or a focus session' : undefined}
          onPress={onAdd}
        />
      ) : (
        children.length === 0 && (
          <Row icon="repeat" tone="quiet" title="None yet" subtitle="The creator adds them" />
        )
      )}
    </RowGroup>
  </View>
);
