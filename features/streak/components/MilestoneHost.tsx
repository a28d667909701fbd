import { useCelebration } from '../hooks/useCelebration';

export function MilestoneHost() {
  const { motion, attempt, ...events } = useCelebration();
  if (!motion || !attempt) return null;
  return <motion.Celebration key={attempt.count} days={attempt.due.milestone} {...events} />;
}
