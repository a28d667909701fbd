export { PublicLinks } from './components/PublicLinks';
