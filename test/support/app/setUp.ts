// Runs before each app test file: the real network, and the native libraries' own mocks.
import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Offline tests cause problems on purpose, so the environment prints only a failed test's.
jest.mock('../../../src/reportProblem', () => ({
  reportProblem: (doing: string, error: unknown) => globalThis.problems.push(`${doing}: ${error}`),
}));

// An icon is a letter of a font, which would otherwise count as part of its button's name.
jest.mock('@expo/vector-icons/Ionicons', () => {
  const { createElement } = jest.requireActual('react');
  return (props: object) => createElement('Icon', props);
});

Object.assign(globalThis, globalThis.realNetwork);

// A function's first call can take seconds while the emulator starts a worker for it.
configure({ asyncUtilTimeout: 20_000 });

// With a controlled clock, `findBy` would race through its timeout and not wait for the server.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

// Firestore logs every lost connection, which the offline tests cause on purpose.
setLogLevel('silent');

// The server answers when it likes, so its updates cannot be wrapped in act().
const logError = console.error;
console.error = (...parts) => {
  if (!/not wrapped in act|not configured to support act/.test(String(parts[0])))
    logError(...parts);
};
