import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import { readLocation } from '../company';
import type { Server } from '../server';

dayjs.extend(utc);
dayjs.extend(timezone);

/** The day under which a moment counts, at the location of a conversation or of a person. */
export async function dateAtLocationOf(
  server: Server,
  subject: { tenantId: string; locationId: string },
  moment: Date,
): Promise<string> {
  const { timeZone } = await readLocation(server, subject);
  return dayjs(moment).tz(timeZone).format('YYYY-MM-DD');
}
