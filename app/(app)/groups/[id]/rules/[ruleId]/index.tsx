import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const GroupRuleScreen = memberScreen('GroupRuleScreen');

export default function GroupRuleRoute() {
  const { id, ruleId } = useLocalSearchParams<{ id: string; ruleId: string }>();
  return <GroupRuleScreen id={id} ruleId={ruleId} />;
}
