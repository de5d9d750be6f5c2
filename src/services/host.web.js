// The browser's twin of host.js: offline use, one tab at a time, and the Back button.
import { enableScreens } from 'react-native-screens';

const LOCK = 'pickleball-session-organiser';
const CONTROLS = '[role=button], [role=tab], [role=checkbox], [role=switch], [role=radio]';

/** A page changes at once, with no transition, so the second half of a double tap would press whatever is there now. */
function ignoreStrayDoubleTaps() {
  let firstControl = null;
  const judge = (event) => {
    const control = event.target.closest(CONTROLS);
    if (event.detail <= 1) firstControl = control;
    else if (control !== firstControl) event.stopPropagation();
  };
  document.addEventListener('click', judge, true);
}

export function prepareHost() {
  // Takes the tabs that are not in front out of the page, and so out of the keyboard's reach.
  enableScreens();
  ignoreStrayDoubleTaps();
}

export function showApp() {
  navigator.storage?.persist?.();
  // A new version waits until every tab has closed, so an update never reloads the page.
  if (!__DEV__) navigator.serviceWorker?.register('sw.js').catch(() => {});
}

/** Calls `onElsewhere` if another tab has the app, and resolves when this one has it. The lock lasts as long as the tab. */
export function claimStorage(onElsewhere) {
  if (!navigator.locks) {
    // Over plain HTTP there are no locks. A tab stands down as soon as another one writes.
    window.addEventListener('storage', onElsewhere);
    return Promise.resolve();
  }
  return new Promise((claimed) => {
    const hold = () => new Promise(() => claimed());
    navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      onElsewhere();
      navigator.locks.request(LOCK, hold);
    });
  });
}

/** Back closes a screen and not the app. The address never changes, so a reload works on any static server. */
export const linking = {
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: () => window.location.pathname,
};
