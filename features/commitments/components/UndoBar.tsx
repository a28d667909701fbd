import { router, usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Action } from '@/domain/actions';
import { SECOND } from '@/domain/time';
import { showToast } from '@/shared/components/feedback/toast';
import { AfterPaint } from '@/shared/components/ui/AfterPaint';
import { moveFocusTo, stepsThroughControls } from '@/shared/components/ui/assistiveFocus';
import { HomeBarSpacer } from '@/shared/components/ui/HomeBarSpacer';
import { Icon } from '@/shared/components/ui/Icon';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useCramped } from '@/shared/components/ui/useCramped';
import { useSync } from '@/shared/hooks/useMember';
import { useHeldCompletions } from '@/shared/hooks/useQueue';

const TIME_TO_UNDO = 5 * SECOND;
const TIME_TO_UNDO_IN_STEPS = 15 * SECOND;

const CHOICE = 'ring-inside min-h-12 justify-center rounded-2xl px-2.5';

type Props = { tick: Action<'complete'> };

const formOf = ({ payload }: Props['tick']) => `/commitments/${payload.commitment.id}/complete` as const;

const ChoiceLabel = ({ children }: { children: string }) => (
  <Text variant="label" maxFontSizeMultiplier={1.3} className="text-card underline">
    {children}
  </Text>
);

function Bar({ tick }: Props) {
  const { holds } = useSync().queue;
  const { title } = tick.payload.commitment;
  const cramped = useCramped();
  const undoButton = useRef<View>(null);
  // The check that had the focus is gone.
  useEffect(() => void (undoButton.current && moveFocusTo(undoButton.current)), []);

  async function undo() {
    await holds.release(tick.id);
    if (!(await holds.undo(tick.id))) showToast('It has been sent, so it can’t be undone.', 'error', title);
  }

  function addMore() {
    void holds.release(tick.id);
    router.navigate(formOf(tick));
  }

  return (
    <View className="pointer-events-auto flex-row items-center justify-between rounded-2xl bg-ink px-1.5">
      {!cramped && (
        <View className="flex-1 flex-row items-center gap-2 overflow-hidden pl-2 max-[359px]:hidden">
          <Icon name="checkmark-circle" size={20} tone="card" />
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink text-card">
            {title}
          </Text>
        </View>
      )}
      <Tappable ref={undoButton} aria-label={`Undo completing ${title}`} onPress={undo} className={CHOICE}>
        <ChoiceLabel>Undo</ChoiceLabel>
      </Tappable>
      <Tappable onPress={addMore} className={`shrink ${CHOICE}`}>
        <ChoiceLabel>Add photo or note</ChoiceLabel>
      </Tappable>
    </View>
  );
}

/** Offers to undo, or add to, the latest one-tap completion. The ticked row is drawn first. */
export function UndoBar() {
  const tick = useHeldCompletions().at(-1);
  return (
    tick && (
      <AfterPaint>
        <Bar key={tick.id} tick={tick} />
      </AfterPaint>
    )
  );
}

function Hold({ tick }: Props) {
  const { holds } = useSync().queue;
  const path = usePathname();
  const [tickedOn] = useState(path);
  const [time, setTime] = useState(TIME_TO_UNDO);
  const onForm = path === formOf(tick);
  const stayed = path === tickedOn;

  useEffect(() => void stepsThroughControls().then((steps) => steps && setTime(TIME_TO_UNDO_IN_STEPS)), []);
  useEffect(() => {
    if (onForm) return;
    const timer = setTimeout(() => holds.release(), stayed ? time : 0);
    return () => clearTimeout(timer);
  }, [holds, onForm, stayed, time]);

  // Home has the bar in its footer, where it covers nothing.
  if (!stayed || path === '/') return null;
  return (
    <View className="page-column pointer-events-none absolute bottom-3">
      <UndoBar />
      <HomeBarSpacer />
    </View>
  );
}

/** Lets the held completions go once the bar's time is up, or the member moves on to anything but its form. */
export function UndoHost() {
  const tick = useHeldCompletions().at(-1);
  return tick && <Hold key={tick.id} tick={tick} />;
}
