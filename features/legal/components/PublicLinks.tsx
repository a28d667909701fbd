import { Link } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Text } from '@/shared/components/ui/Text';
import { useTapGuard } from '@/shared/components/ui/useTapGuard';

const PAGES = [
  { href: '/terms', label: 'Terms' },
  { href: '/privacy', label: 'Privacy' },
  { href: '/support', label: 'Support' },
  { href: '/delete-account', label: 'Deletion' },
  { href: '/child-safety', label: 'Safety' },
] as const;

/** With `replace`, Back leaves the public pages however many of them were read. */
export function PublicLinks({ replace = false }: { replace?: boolean }) {
  const stopSecondTap = useTapGuard(() => {});
  return (
    <View className="flex-row flex-wrap justify-center">
      {PAGES.map(({ href, label }) => (
        <Link key={href} href={href} replace={replace} asChild>
          <Pressable
            onPress={stopSecondTap}
            className="min-h-11 justify-center rounded-xl px-1.5 active:opacity-60"
          >
            <Text variant="label" tone="flame">
              {label}
            </Text>
          </Pressable>
        </Link>
      ))}
    </View>
  );
}
