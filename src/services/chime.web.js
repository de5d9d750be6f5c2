import { Asset } from 'expo-asset';

const chime = new Audio();

/** Safari plays an element later only if it was loaded during a tap. */
export function unlockChime() {
  if (!chime.src) chime.src = Asset.fromModule(require('../../assets/time-up.wav')).uri;
  if (chime.paused) chime.load();
}

export function playChime() {
  unlockChime();
  return chime.play();
}
