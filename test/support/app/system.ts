// Plays the operating system: the app's state, Android's back button, and the clock.
import { act } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

const stateListeners = new Set<(state: AppStateStatus) => void>();
const backListeners = new Set<() => boolean | null | undefined>();

function listenWith<Listener>(listeners: Set<Listener>) {
  return (_event: string, listener: Listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation(listenWith(stateListeners));
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(listenWith(backListeners));
});

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  return act(() => [...stateListeners].forEach((listener) => listener(state)));
}

/** The newest listener is asked first, as on Android. */
export function pressAndroidBack() {
  return act(() => [...backListeners].reverse().some((listener) => listener()));
}

/**
 * Call it before launching. The phone's clock runs as usual, and `passTime` can move it forward.
 * The server's clock does not move.
 */
export function controlClock() {
  jest.useFakeTimers({
    advanceTimers: 5,
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'hrtime',
      'performance',
    ],
  });
}

export function passTime(ms: number) {
  return act(() => jest.advanceTimersByTime(ms));
}

/** From here on, only `passTime` moves a controlled clock. */
export function stopClock() {
  jest.setTimerTickMode({ mode: 'manual' });
}
