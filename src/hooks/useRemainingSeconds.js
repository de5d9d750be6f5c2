import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { remainingMs } from '../engine';

const CHECK_EVERY_MS = 250;

/** Whole seconds left in a game. Only the component that calls this renders on a tick. */
export function useRemainingSeconds(game, gameMinutes) {
  const running = Boolean(game.timerStartedAt);
  const subscribe = useCallback(
    (check) => {
      if (!running) return () => {};
      const interval = setInterval(check, CHECK_EVERY_MS);
      const foreground = AppState.addEventListener('change', check);
      return () => {
        clearInterval(interval);
        foreground.remove();
      };
    },
    [running],
  );
  return useSyncExternalStore(subscribe, () => Math.ceil(remainingMs(game, gameMinutes, Date.now()) / 1000));
}
