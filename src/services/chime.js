// The timer's sound on a phone. Later SDKs replace expo-av with expo-audio, so it is used in this file alone.
import { Audio } from 'expo-av';

/** A phone needs no tap before it plays a sound; a browser does. */
export function unlockChime() {}

export async function playChime() {
  await Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
  const { sound } = await Audio.Sound.createAsync(require('../../assets/time-up.wav'), { shouldPlay: true });
  sound.setOnPlaybackStatusUpdate((status) => status.didJustFinish && sound.unloadAsync());
}
