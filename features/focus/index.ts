export { FocusHost } from './components/FocusHost';
