import { View } from 'react-native';

import { EmptyView } from './EmptyView';

type Props = { title?: string; message?: string; onRetry: () => void };

export function ErrorView({
  title = 'This didn’t load',
  message = 'Check your connection, then try again.',
  onRetry,
}: Props) {
  return (
    <View role="alert">
      <EmptyView
        icon="alert-circle-outline"
        tone="failed"
        title={title}
        message={message}
        action={{ label: 'Try again', icon: 'refresh', variant: 'secondary', onPress: onRetry }}
      />
    </View>
  );
}
