import { useKeepAwake } from 'expo-keep-awake';
import { Platform, View } from 'react-native';

import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Row } from '@/shared/components/ui/Row';
import { Spinner } from '@/shared/components/ui/Spinner';
import { Text } from '@/shared/components/ui/Text';
import { plural } from '@/shared/utils/format/words';

import { saveArchive, useExport } from '../hooks/useExport';
import type { Archive, FailedStep } from '../services/runExport';
import type { ArchiveProgress } from '../services/writeArchive';

/** A phone that locks itself stops the downloads. */
function ScreenKeptOn() {
  useKeepAwake();
  return null;
}

type Props = { progress: ArchiveProgress; failedStep: FailedStep | null; onCancel(): void };

function ExportProgress({ progress: { records, photosDone, photoCount }, failedStep, onCancel }: Props) {
  return (
    <View>
      {Platform.OS !== 'web' && !failedStep && <ScreenKeptOn />}
      <Row
        title={failedStep ? 'Export paused' : 'Exporting…'}
        subtitle={photoCount > 0 ? `Photo ${photosDone + 1} of ${photoCount}` : plural(records, 'record')}
        icon={failedStep ? 'pause-outline' : undefined}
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
        {failedStep ? (
          <Callout
            tone="failed"
            message={failedStep.message}
            action={{ label: 'Try again', onPress: failedStep.retry }}
          >
            {failedStep.skip && (
              <Button compact variant="neutral" label="Leave it out" onPress={failedStep.skip} />
            )}
          </Callout>
        ) : (
          <Text variant="caption" tone="quiet">
            Keep this screen open until it finishes.
          </Text>
        )}
      </View>
    </View>
  );
}

function ArchiveNotice({ archive }: { archive: Archive }) {
  const { records, photos, missing } = archive.contents;
  const holds = `It holds ${plural(records, 'record')} and ${plural(photos, 'photo')}.`;
  const lacks = `${plural(missing, 'photo is', 'photos are')} left out, as missing-photos.txt says.`;
  return (
    <Callout
      tone={missing ? 'flame' : 'done'}
      icon={missing ? 'alert-circle-outline' : 'checkmark-circle-outline'}
      title="Your archive is ready"
      message={missing ? `${holds} ${lacks}` : holds}
      action={{ label: 'Save again', onPress: () => void saveArchive(archive) }}
      className="mx-4 mb-4"
    />
  );
}

export function ExportRow() {
  const { progress, failedStep, archive, start, cancel } = useExport();
  if (progress) return <ExportProgress progress={progress} failedStep={failedStep} onCancel={cancel} />;
  return (
    <View>
      <Row
        icon="download-outline"
        title="Export my data"
        subtitle="Your records and photos, in one zip file"
        chevron={false}
        onPress={() => void start()}
      />
      {archive && <ArchiveNotice archive={archive} />}
    </View>
  );
}
