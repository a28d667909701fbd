import { memberScreen } from '@/features/shell/memberScreen';

export default memberScreen('InboxScreen');
