import { useLocalSearchParams } from 'expo-router';

import { DraftRuleScreen } from '@/features/groups/components/DraftRuleScreen';

export default function DraftRuleRoute() {
  return <DraftRuleScreen ruleId={useLocalSearchParams().ruleId} />;
}
