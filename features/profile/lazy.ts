export { InsightsScreen } from './components/InsightsScreen';
export { OwnProfileScreen } from './components/OwnProfileScreen';
export { ProfileHero } from './components/ProfileHero';
