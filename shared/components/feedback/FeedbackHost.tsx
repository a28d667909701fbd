import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { FLOATING_SHADOW } from '@/shared/theme/shadows';

import { Icon, type IconName } from '../ui/Icon';
import { SlideIn } from '../ui/SlideIn';
import { Text } from '../ui/Text';
import { useOpenQuestion } from './confirm';
import { QuestionDialog } from './QuestionDialog';
import { dismissToast, type Toast, type ToastTone, useToasts } from './toast';

const LOOKS: Record<ToastTone, { icon: IconName; fill: string; visibleMs: number }> = {
  info: { icon: 'information-circle', fill: 'bg-ink', visibleMs: 5000 },
  success: { icon: 'checkmark-circle', fill: 'bg-done', visibleMs: 3500 },
  error: { icon: 'alert-circle', fill: 'bg-failed', visibleMs: 7000 },
};

function ToastCard({ toast }: { toast: Toast }) {
  const { icon, fill, visibleMs } = LOOKS[toast.tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].filter(Boolean).join('. '));
    const timer = setTimeout(() => dismissToast(toast.key), visibleMs);
    return () => clearTimeout(timer);
  }, [toast, visibleMs]);

  return (
    <SlideIn from={-16}>
      <View
        role="alert"
        className={`min-h-[52px] flex-row items-center gap-2.5 rounded-2xl px-4 py-3 ${fill}`}
        style={FLOATING_SHADOW}
      >
        <Icon name={icon} size={20} tone="card" />
        <View className="shrink">
          {toast.title !== undefined && (
            <Text variant="caption" numberOfLines={2} className="text-card">
              {toast.title}
            </Text>
          )}
          <Text variant="label" className="text-card">
            {toast.message}
          </Text>
        </View>
      </View>
    </SlideIn>
  );
}

// Further toasts wait their turn.
const TOASTS_AT_ONCE = 3;

/** Mounted once, as ThemeRoot's last child. Toasts let touches through, so they never block a control. */
export function FeedbackHost() {
  const { toasts } = useToasts();
  const { question } = useOpenQuestion();

  return (
    <>
      <View className="page-column pointer-events-none absolute top-2 z-50 gap-2 px-2">
        {toasts.slice(0, TOASTS_AT_ONCE).map((toast) => (
          <ToastCard key={toast.key} toast={toast} />
        ))}
      </View>
      {question && <QuestionDialog question={question} />}
    </>
  );
}
