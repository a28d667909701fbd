import type { IconName } from '@/shared/components/ui/Icon';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import { useEnqueue } from '@/shared/queue/useQueue';
import { useMember } from '@/shared/session/MemberProvider';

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
