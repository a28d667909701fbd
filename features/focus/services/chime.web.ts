export async function playChime() {
  // Otherwise Safari plays through an iPhone's silent switch.
  if ('audioSession' in navigator) Object.assign(navigator.audioSession as object, { type: 'ambient' });
  // A browser refuses sound to a page that nobody has touched since it loaded.
  await new Audio(require('../../../assets/chime.wav')).play().catch(() => undefined);
}
