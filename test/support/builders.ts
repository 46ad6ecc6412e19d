// Documents with plain defaults, so that a test states only the fact that it is about.
import { DUNE_MOTORS } from '../../dev/demo/duneMotors';
import { locationSchema, tenantSchema, type Location, type Tenant } from '../../domain/company';
import { conversationSchema, type Conversation } from '../../domain/conversation';
import { addMs, HOUR_MS, MINUTE_MS } from '../../domain/durations';
import { messageSchema, type Message } from '../../domain/message';
import { userSchema, type User } from '../../domain/user';

/** A Thursday, 10:00 in Dubai. The showroom opens 9:00 to 21:00, Saturday to Thursday. */
export const NOW = new Date('2027-01-07T06:00:00Z');

export const minutesBefore = (time: Date, minutes: number) => addMs(time, -minutes * MINUTE_MS);
export const minutesAfter = (time: Date, minutes: number) => addMs(time, minutes * MINUTE_MS);
export const hoursBefore = (time: Date, hours: number) => addMs(time, -hours * HOUR_MS);

/** `inDubai('2027-01-09 09:00')` */
export const inDubai = (wallClock: string) => new Date(`${wallClock.replace(' ', 'T')}:00+04:00`);

export function aTenant(facts: Partial<Tenant> = {}) {
  return tenantSchema.parse({ ...DUNE_MOTORS.tenant, ...facts });
}

export function aLocation(facts: Partial<Location> = {}) {
  return locationSchema.parse({ ...DUNE_MOTORS.locations[0], tenantId: 'dune', ...facts });
}

export function aUser(facts: Partial<User> = {}) {
  return userSchema.parse({ ...DUNE_MOTORS.people[0], tenantId: 'dune', active: true, ...facts });
}

export function aConversation(facts: Partial<Conversation> = {}) {
  return conversationSchema.parse({
    id: 'chat',
    tenantId: 'dune',
    locationId: 'dubai',
    channel: 'whatsapp',
    customerName: 'Nadia Karim',
    customerHandle: 'handle',
    language: 'en',
    state: 'agent',
    source: 'whatsapp',
    lastMessageAt: NOW,
    lastCustomerMessageAt: NOW,
    ...facts,
  });
}

export function aMessage(facts: Partial<Message> = {}) {
  return messageSchema.parse({
    id: 'message',
    conversationId: 'chat',
    author: 'customer',
    body: 'Hello',
    language: 'en',
    sentAt: NOW,
    deliveryState: 'delivered',
    ...facts,
  });
}
