import { useCelebration } from '../hooks/useCelebration';

export function MilestoneHost() {
  const { motion, days, close } = useCelebration();
  return motion && days !== null ? <motion.Celebration days={days} onClose={close} /> : null;
}
