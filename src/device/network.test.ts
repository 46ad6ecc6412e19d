import NetInfo from '@react-native-community/netinfo';

import { watchNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function afterReportsOf(...types: string[]) {
  const network = watchNetwork();
  const onChange = jest.fn();
  network.onChange(onChange);
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  for (const type of types) report({ type, isConnected: type !== 'none' });
  return { isOnline: network.isOnline(), changes: onChange.mock.calls.length };
}

it('reports a move from Wi-Fi to mobile data', () => {
  expect(afterReportsOf('wifi', 'cellular')).toEqual({ isOnline: true, changes: 1 });
});

it('reports nothing while the phone stays on the network that it launched on', () => {
  expect(afterReportsOf('wifi', 'wifi')).toEqual({ isOnline: true, changes: 0 });
});

it('reports a launch with no network', () => {
  expect(afterReportsOf('none')).toEqual({ isOnline: false, changes: 1 });
});
