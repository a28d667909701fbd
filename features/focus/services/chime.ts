import type { AudioPlayer } from 'expo-audio';

let player: AudioPlayer | undefined;

/** Silent on a silenced phone, and over any music without stopping it. */
export async function playChime() {
  const { createAudioPlayer, setAudioModeAsync } = await import('expo-audio');
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  if (player) await player.seekTo(0);
  player ??= createAudioPlayer(require('../../../assets/chime.wav'));
  player.play();
}
