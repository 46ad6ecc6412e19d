// The phone's side of push notifications.
import type { Loudness, PushData } from '../../domain/push';
import type { Device } from '../../domain/user';

export type PushAddress = Omit<Device, 'id'>;

export type PushRegistration =
  | { status: 'granted'; address: PushAddress }
  /** A simulator and Expo Go are `unsupported`: they have no address to push to. */
  | { status: 'denied' | 'unsupported' };

export interface RegisterOptions {
  /** Whether the phone may ask the user for permission. */
  mayAsk: boolean;
  /** What Android's settings call each channel. */
  channelNames: Record<Loudness, string>;
}

/** `listed` puts a push among the phone's notifications, with no banner, sound or buzz. */
export type Presentation = 'alert' | 'listed' | 'hidden';

/** Each `on…` returns the function that stops listening. */
export interface PushGateway {
  register: (options: RegisterOptions) => Promise<PushRegistration>;
  /** Gives up this phone's address, and clears the notifications that it shows. */
  unregister: () => Promise<void>;
  onAddressChange: (listener: () => void) => () => void;
  /** Decides how a push shows while the app is open. With no listener, it is hidden. */
  onReceive: (decide: (push: PushData) => Presentation) => () => void;
  /** A notification was tapped. The tap that started the app is reported too. */
  onOpen: (listener: (push: PushData) => void) => () => void;
  /** Lists the one summary of a burst, or updates it, without a sound. */
  showSummary: (text: string, latest: PushData) => Promise<void>;
}
