import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const NewGroupRuleScreen = memberScreen('NewGroupRuleScreen');

export default function NewGroupRuleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NewGroupRuleScreen id={id} />;
}
