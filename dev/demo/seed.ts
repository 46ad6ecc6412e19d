import { addDays, instantAt, localDate } from '../../domain/localTime';
import type { Admin } from '../backend/environment';
import type { DemoTenant } from '../desk/contract';
import { storeChat } from './chat';
import { demoChats } from './chats';
import { storeCompany, type CompanyPlan } from './company';
import { DUNE_MOTORS } from './duneMotors';
import { PEARL_AUTO } from './pearlAuto';

export async function seedDemo(admin: Admin): Promise<DemoTenant[]> {
  const tenants = await Promise.all([DUNE_MOTORS, PEARL_AUTO].map((plan) => seed(admin, plan)));
  const store = { db: admin.db, now: () => new Date() };
  for (const script of demoChats(nextSundayMorning())) await storeChat(store, script);
  return tenants;
}

async function seed(admin: Admin, plan: CompanyPlan): Promise<DemoTenant> {
  const users = await storeCompany(admin, plan);
  return {
    id: plan.tenant.id,
    name: plan.tenant.name,
    users: users.map(({ id, email, displayName, role, locationId }) => ({
      id,
      email,
      displayName,
      role,
      locationId,
    })),
    locations: plan.locations.map(({ id, name, timeZone, phoneNumberId }) => ({
      id,
      name,
      timeZone,
      phoneNumberId,
    })),
  };
}

function nextSundayMorning(): Date {
  const today = localDate(new Date(), 'Asia/Dubai');
  const sunday = addDays(today, 7 - new Date(today).getUTCDay());
  return instantAt(sunday, '09:30', 'Asia/Dubai');
}
