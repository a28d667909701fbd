import { useKeepAwake } from 'expo-keep-awake';
import { Platform, View } from 'react-native';

import { Button } from '@/shared/components/ui/Button';
import { Notice } from '@/shared/components/ui/Notice';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Row } from '@/shared/components/ui/Row';
import { Spinner } from '@/shared/components/ui/Spinner';
import { Text } from '@/shared/components/ui/Text';
import { plural } from '@/shared/format/plural';

import type { Snag } from '../services/runExport';
import type { ArchiveProgress } from '../services/writeArchive';

/** A phone that locks itself stops the downloads. */
function ScreenKeptOn() {
  useKeepAwake();
  return null;
}

type Props = { progress: ArchiveProgress; snag: Snag | null; onCancel(): void };

export function ExportProgress({ progress: { records, photosDone, photoCount }, snag, onCancel }: Props) {
  return (
    <View>
      {Platform.OS !== 'web' && !snag && <ScreenKeptOn />}
      <Row
        title={snag ? 'Export paused' : 'Exporting…'}
        subtitle={photoCount > 0 ? `Photo ${photosDone + 1} of ${photoCount}` : plural(records, 'record')}
        icon={snag ? 'pause-outline' : undefined}
        leading={
          <View className="w-[36px]">
            <Spinner />
          </View>
        }
        trailing={
          <Button
            compact
            variant="neutral"
            label="Cancel"
            accessibilityLabel="Cancel export"
            onPress={onCancel}
          />
        }
      />
      <View className="gap-3 px-4 pb-4">
        {photoCount > 0 && <ProgressBar value={photosDone / photoCount} label="Photos exported" />}
        {snag ? (
          <Notice tone="failed" message={snag.message} action={{ label: 'Try again', onPress: snag.retry }}>
            {snag.skip && <Button compact variant="neutral" label="Leave it out" onPress={snag.skip} />}
          </Notice>
        ) : (
          <Text variant="caption" tone="quiet">
            Keep this screen open until it finishes.
          </Text>
        )}
      </View>
    </View>
  );
}
