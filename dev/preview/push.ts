// A PushGateway with no platform behind it. Whoever holds it plays the push service and the user.
import type { PushData } from '../../domain/push';
import type { Presentation, PushGateway, PushRegistration } from '../../src/services/push';

export interface FakePushGateway extends PushGateway {
  /** What `register` answers. */
  registration: PushRegistration;
  isRegistered: boolean;
  /** The text of the burst summary that is showing. */
  summary: string | null;
  /** A push arrives while the app is open. Returns how it was shown. */
  deliver: (push: PushData) => Presentation;
  /** The user taps a notification, whether or not the app is running. */
  tap: (push: PushData) => void;
  changeToken: (token: string) => void;
}

export function createFakePushGateway(registration: PushRegistration): FakePushGateway {
  let decide: ((push: PushData) => Presentation) | null = null;
  let open: ((push: PushData) => void) | null = null;
  let onNewAddress: (() => void) | null = null;
  let tapBeforeLaunch: PushData | null = null;

  const gateway: FakePushGateway = {
    registration,
    isRegistered: false,
    summary: null,

    register() {
      gateway.isRegistered = gateway.registration.status === 'granted';
      return Promise.resolve(gateway.registration);
    },
    unregister() {
      gateway.isRegistered = false;
      gateway.summary = null;
      return Promise.resolve();
    },
    onAddressChange(listener) {
      onNewAddress = listener;
      return () => (onNewAddress = null);
    },
    onReceive(listener) {
      decide = listener;
      return () => (decide = null);
    },
    onOpen(listener) {
      open = listener;
      if (tapBeforeLaunch) listener(tapBeforeLaunch);
      tapBeforeLaunch = null;
      return () => (open = null);
    },
    showSummary(text) {
      gateway.summary = text;
      return Promise.resolve();
    },

    deliver: (push) => decide?.(push) ?? 'hidden',
    tap(push) {
      if (open) open(push);
      else tapBeforeLaunch = push;
    },
    changeToken(token) {
      gateway.registration = { status: 'granted', address: { route: 'apns_sandbox', token } };
      onNewAddress?.();
    },
  };
  return gateway;
}
