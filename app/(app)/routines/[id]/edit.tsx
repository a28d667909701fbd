import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const EditRoutineScreen = memberScreen('EditRoutineScreen');

export default function EditRoutineRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditRoutineScreen id={id} />;
}
