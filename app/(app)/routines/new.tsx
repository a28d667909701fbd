import { memberScreen } from '@/features/shell';

export default memberScreen('NewRoutineScreen');
