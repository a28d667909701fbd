import { router } from 'expo-router';
import { View } from 'react-native';

import { type Commitment, deadlineRefusal } from '@/domain/commitments/commitment';
import { quoted } from '@/domain/input/text';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { useAnnouncement } from '@/shared/components/ui/useAnnouncement';
import { useDayAndTime } from '@/shared/hooks/useDayAndTime';
import { useMember } from '@/shared/hooks/useMember';
import { clock } from '@/shared/services/clock/clock';

import { useDraftForm } from '../hooks/useDraftForm';
import { useQuickEntry } from '../hooks/useQuickEntry';
import { useSaveDraft } from '../hooks/useSaveDraft';
import { suggestedDeadline } from '../services/deadlineChoices';
import { type CheckedDraft, newDraft } from '../services/draft';
import { CommitmentGate } from './CommitmentGate';
import { EditorPage } from './EditorPage';
import { TermsFields } from './TermsFields';
import { TimingFields } from './TimingFields';

const TITLE = 'New commitment';

const goHome = () => router.dismissTo('/');

/** Joining a friend takes their deadline while it can. Their note stays theirs. */
function firstDraft(from: Commitment | undefined, { id, zone }: { id: string; zone: string }) {
  const now = clock.now();
  const suggested = suggestedDeadline(now, zone);
  if (!from || from.ownerId === id) return newDraft(suggested, from);
  return newDraft(deadlineRefusal(from.deadline, now) ? suggested : from.deadline, { ...from, note: '' });
}

function AddedList({ added }: { added: CheckedDraft[] }) {
  const dayAndTime = useDayAndTime();
  return (
    <View role="log" aria-label="Added" className="gap-2 rounded-2xl bg-done-tint p-3.5">
      <Text variant="label" tone="done">{`${added.length} added`}</Text>
      {added.map(({ repeats, terms }, index) => (
        <View key={added.length - index} className="flex-row gap-2">
          <Icon name="flag-outline" size={18} tone="done" />
          <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
            <Text variant="label" className="shrink">
              {terms.title}
            </Text>
            <Text variant="caption">{repeats ? 'Routine' : dayAndTime(terms.deadline)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

function NewCommitmentForm({ from, title = '' }: { from?: Commitment; title?: string }) {
  const member = useMember();
  const form = useDraftForm(() => ({
    ...firstDraft(from, member),
    ...(!from && { title, readsTitle: true }),
  }));
  const { added, finished, addAndStay } = useQuickEntry(form);
  // With the keyboard open, the list may be out of sight.
  const news = added[0] && `Added ${quoted(added[0].terms.title)}. What’s next?`;
  useAnnouncement(news);
  const titleProps = {
    hint: news ?? 'Enter saves it and starts the next.',
    enterKeyHint: 'next',
    blurOnSubmit: false,
    onSubmitEditing: addAndStay,
  } as const;

  return (
    <EditorPage title={TITLE} form={form} save={useSaveDraft()} moveOn={from && goHome} finished={finished}>
      <TermsFields control={form.control} autoFocus={!from} titleProps={titleProps}>
        <TimingFields control={form.control} />
        {added.length > 0 && <AddedList added={added} />}
      </TermsFields>
    </EditorPage>
  );
}

/** `fromId` names a commitment, the member's or a friend's, to fill the form from. */
export function NewCommitmentScreen({ fromId, title }: { fromId: unknown; title?: unknown }) {
  if (!fromId) return <NewCommitmentForm title={typeof title === 'string' ? title : undefined} />;
  return (
    <CommitmentGate id={fromId} title={TITLE}>
      {(from) => <NewCommitmentForm from={from} />}
    </CommitmentGate>
  );
}
