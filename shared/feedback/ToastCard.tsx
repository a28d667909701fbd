import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { SlideIn } from '@/shared/components/ui/SlideIn';
import { Text } from '@/shared/components/ui/Text';
import { FLOATING_SHADOW } from '@/shared/theme/shadows';

import { dismissToast, type Toast, type ToastTone } from './toast';

const LOOKS: Record<ToastTone, { icon: IconName; fill: string; visibleMs: number }> = {
  info: { icon: 'information-circle', fill: 'bg-ink', visibleMs: 5000 },
  success: { icon: 'checkmark-circle', fill: 'bg-done', visibleMs: 3500 },
  error: { icon: 'alert-circle', fill: 'bg-failed', visibleMs: 7000 },
};

export function ToastCard({ toast }: { toast: Toast }) {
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
