import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { playChime } from './chime';

// One haptic lasts a third of a second at most, too short to notice in a pocket.
const PULSES = 8;
const PULSE_EVERY_MS = 400;
const AWAKE_TAG = 'game-timer';

// A device may have no motor, no sound or no wake lock. The clock on screen still says that time is up.
const unavailable = () => {};

export function ringAlarm({ sound }) {
  for (let pulse = 0; pulse < PULSES; pulse += 1) {
    setTimeout(() => notificationAsync(NotificationFeedbackType.Error).catch(unavailable), pulse * PULSE_EVERY_MS);
  }
  if (sound) playChime().catch(unavailable);
}

/** Keeps the screen on until the returned function is called. */
export function holdScreenOn() {
  const held = activateKeepAwakeAsync(AWAKE_TAG);
  held.catch(unavailable);
  return () => held.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(unavailable);
}
