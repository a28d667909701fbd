import { View } from 'react-native';

import { useOpenQuestion } from './confirm';
import { QuestionDialog } from './QuestionDialog';
import { useToasts } from './toast';
import { ToastCard } from './ToastCard';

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
