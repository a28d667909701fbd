import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const DraftRuleScreen = memberScreen('DraftRuleScreen');

export default function DraftRuleRoute() {
  return <DraftRuleScreen ruleId={useLocalSearchParams().ruleId} />;
}
