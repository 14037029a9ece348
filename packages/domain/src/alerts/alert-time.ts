import { TZDate } from "@date-fns/tz";

const ALERT_HOUR = 9;

/** Returns the earliest time for an alert on the local date of `now`, so that none is sent at night. */
export function getAlertTime(now: Date, timeZone: string): Date {
  return new Date(new TZDate(now, timeZone).setHours(ALERT_HOUR, 0, 0, 0));
}
