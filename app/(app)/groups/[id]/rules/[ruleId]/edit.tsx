import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const EditGroupRuleScreen = memberScreen('EditGroupRuleScreen');

export default function EditGroupRuleRoute() {
  const { id, ruleId } = useLocalSearchParams<{ id: string; ruleId: string }>();
  return <EditGroupRuleScreen id={id} ruleId={ruleId} />;
}
