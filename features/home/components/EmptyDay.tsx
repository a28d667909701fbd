import { View } from 'react-native';

import { EmptyView } from '@/shared/components/ui/EmptyView';
import { SkeletonRows } from '@/shared/components/ui/SkeletonRows';

import { restingWords } from '../services/restingWords';

export function EmptyDay({ hasHistory }: { hasHistory: boolean | undefined }) {
  if (hasHistory === undefined) return <SkeletonRows />;
  return (
    <View className="grow justify-center">
      {hasHistory ? (
        <EmptyView {...restingWords({ done: 0, failed: 0 })} />
      ) : (
        <EmptyView
          icon="flag-outline"
          title="No commitments yet — set your first one."
          message="Say what you’ll do and by when. Keep it, and your streak begins."
        />
      )}
    </View>
  );
}
