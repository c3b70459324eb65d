import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The local day of a moment, as `2026-06-11`. */
export function dayOf(moment: number | Date): string {
  return formatISO(moment, { representation: 'date' });
}

/** What clocks showed where the ride took place, wherever the phone is now. Also takes a day or a month. */
export function wallTimeOf(iso: string): Date {
  return parseISO(iso.slice(0, 19));
}

/** `2026-06` of an ISO date. */
export function monthOf(iso: string): string {
  return iso.slice(0, 7);
}
