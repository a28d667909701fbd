import { Modal, ScrollView, View } from 'react-native';

import { FLOATING_SHADOW } from '@/shared/theme/shadows';

import { Button } from '../ui/Button';
import { Scrim } from '../ui/Scrim';
import { Text } from '../ui/Text';
import type { OpenQuestion } from './confirm';

export function QuestionDialog({ question }: { question: OpenQuestion }) {
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  const cancel = () => answer(false);

  return (
    <Modal transparent aria-label={title} onRequestClose={cancel}>
      <View className="flex-1 items-center justify-center p-6">
        <Scrim onPress={cancel} />
        <View className="surface max-h-full w-full max-w-[360px] gap-6 p-6" style={FLOATING_SHADOW}>
          <ScrollView contentContainerClassName="gap-2">
            <Text variant="heading">{title}</Text>
            <Text tone="quiet">{message}</Text>
          </ScrollView>
          {/* Cancel comes first, so that it takes the focus and a stray Enter does no harm. */}
          <View className="flex-row flex-wrap-reverse gap-2">
            <Button compact variant="neutral" label={cancelLabel} onPress={cancel} className="grow" />
            <Button
              compact
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
              className="grow"
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
