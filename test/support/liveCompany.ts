// The running back end, where the real triggers fire on the real clock.
import { DESK_URL } from '../../dev/addresses';
import { connectAdmin } from '../../dev/backend/environment';
import { seedCompany, type CompanyFacts } from './company';

export const live = { ...connectAdmin(), now: () => new Date() };

export function aLiveCompany(facts?: CompanyFacts) {
  return seedCompany(live, facts);
}

/** The code in the last email to this address. */
export async function mailedCode(email: string) {
  const response = await fetch(`${DESK_URL}/api/mail`);
  const mailbox = (await response.json()) as { to: string; text: string }[];
  return mailbox.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
}
