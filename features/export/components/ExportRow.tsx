import { View } from 'react-native';

import { Notice } from '@/shared/components/ui/Notice';
import { Row } from '@/shared/components/ui/Row';
import { plural } from '@/shared/format/plural';

import { saveArchive, useExport } from '../hooks/useExport';
import type { Archive } from '../services/runExport';
import { ExportProgress } from './ExportProgress';

function ArchiveNotice({ archive }: { archive: Archive }) {
  const { records, photos, missing } = archive.contents;
  const holds = `It holds ${plural(records, 'record')} and ${plural(photos, 'photo')}.`;
  const lacks = `${plural(missing, 'photo is', 'photos are')} left out, as missing-photos.txt says.`;
  return (
    <Notice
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
  const { progress, snag, archive, start, cancel } = useExport();
  if (progress) return <ExportProgress progress={progress} snag={snag} onCancel={cancel} />;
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
