// Opening hours for tests on the real clock, which can run at any time of any day.
import { hoursSchema, WEEKDAYS, type Shift } from '../../domain/hours';

function everyDay(...shifts: Shift[]) {
  const weekly = Object.fromEntries(WEEKDAYS.map((day) => [day, shifts]));
  return hoursSchema.parse({ weekly, exceptions: [] });
}

export const ALWAYS_OPEN = everyDay({ opens: '00:00', closes: '00:00' });
export const NEVER_OPEN = everyDay();
