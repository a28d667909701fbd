import type { IconName } from '@/shared/components/ui/Icon';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';

type Props = { name: 'haptics' | 'nudgesOn'; icon: IconName; title: string; subtitle: string };

export function PreferenceRow({ name, ...row }: Props) {
  const { preferences } = useMember();
  const enqueue = useEnqueue();
  return (
    <SwitchRow
      {...row}
      value={preferences[name]}
      onChange={(on) => void enqueue({ kind: 'prefer', payload: { changes: { [name]: on } } })}
    />
  );
}
