export { ZoneSwitchOffer } from './components/ZoneSwitchOffer';
