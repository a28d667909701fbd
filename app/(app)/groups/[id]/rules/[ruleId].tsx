import { useLocalSearchParams } from 'expo-router';

import { GroupRuleScreen } from '@/features/groups/components/GroupRuleScreen';

export default function GroupRuleRoute() {
  const { id, ruleId } = useLocalSearchParams<{ id: string; ruleId: string }>();
  return <GroupRuleScreen id={id} ruleId={ruleId} />;
}
