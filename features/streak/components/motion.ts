// The only way to Reanimated. A second one would move the library into what the web loads at start.
export { Celebration } from './Celebration';
export { Flicker } from './Flicker';
