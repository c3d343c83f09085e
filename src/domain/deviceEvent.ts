import type { Timestamp } from './records';
import type { SessionSummary } from './session';
import { buildSessionLink } from './sessionLink';
import { joinTexts } from './textFormat';
import type { TimeInterval } from './timeInterval';

/** The fields of a device calendar event that the app writes. */
export interface EventDetails extends TimeInterval {
  title: string;
  location: string;
  notes: string;
  /** Always `null` when read on Android, whose events have no URL field. */
  url: string | null;
}

export interface DeviceEvent extends EventDetails {
  id: string;
  /** 0 on Android, which does not record it. */
  createdAt: Timestamp;
  isAllDay: boolean;
  isBusy: boolean;
}

export function buildEventDetails(session: SessionSummary): EventDetails {
  return {
    title: session.displayTitle,
    start: session.start,
    end: session.end,
    location: session.location ?? '',
    notes: `Client: ${session.clientName}`,
    url: buildSessionLink(session.id),
  };
}

/** A stored id can refer to an unrelated event after a backup is restored to another device. */
export function matchesWrittenDetails(event: DeviceEvent, details: EventDetails): boolean {
  if (event.url !== null) return event.url === details.url;
  return event.notes.includes(details.notes) || event.title === details.title;
}

/** Replaces the client line in `eventNotes`, and keeps what the user typed in the calendar app. */
export function mergeEventNotes(eventNotes: string, clientLine: string): string {
  return joinTexts([clientLine, eventNotes.replace(/^Client: .*\n?/m, '').trim()], '\n');
}
