// The phases of an SOS on the phone, and the text that the user can send by hand.

import { z } from 'zod';
import { deliverySchema, recipientSchema } from './deliveries';
import { formatAge } from './formatting';
import type { LocationFix } from './locationFix';

export const HOLD_DURATION_MS = 2000;
export const COUNTDOWN_DURATION_MS = 5000;

/** The part of the server's alert that the phone shows and keeps. */
export const panicAlertSchema = z.object({
  id: z.string(),
  startedAt: z.string(),
  resolvedAt: z.string().nullable(),
  isOpen: z.boolean(),
  lastPoint: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  locationDescription: z
    .object({ name: z.string(), landmark: z.string().nullable() })
    .nullable(),
  recipients: z.array(recipientSchema),
  deliveries: z.array(deliverySchema),
});

export type PanicAlert = z.infer<typeof panicAlertSchema>;

export type PanicPhase =
  | 'idle'
  /** An SOS is in the queue, possibly a repeat of an open alert. */
  | 'raising'
  /** The server refused the SOS, so it is no longer retried. */
  | 'refused'
  | 'active'
  /** "I'm safe" is in the queue. */
  | 'resolving'
  | 'resolved'
  /** The alert ended after 24 hours without "I'm safe". */
  | 'expired';

interface PhaseInput {
  alert: PanicAlert | null;
  hasQueuedRaise: boolean;
  hasQueuedResolve: boolean;
  wasRefused: boolean;
}

export function getPanicPhase(input: PhaseInput): PanicPhase {
  const { alert, hasQueuedRaise, hasQueuedResolve, wasRefused } = input;
  if (hasQueuedResolve) return 'resolving';
  if (hasQueuedRaise) return 'raising';
  if (wasRefused) return 'refused';
  if (alert?.isOpen) return 'active';
  if (!alert) return 'idle';
  return alert.resolvedAt ? 'resolved' : 'expired';
}

/** Whether the user has asked for help and has not said that they are safe. */
export function isEmergency(phase: PanicPhase): boolean {
  return phase === 'raising' || phase === 'refused' || phase === 'active';
}

export function buildSosText(
  fix: LocationFix | null,
  linkUrl: string | null,
  nowMs: number
): string {
  const sentences = ['SOS: I need help. Please call me.'];
  if (fix) {
    const coordinates = `${fix.lat.toFixed(5)}, ${fix.lng.toFixed(5)}`;
    sentences.push(
      `My location ${formatAge(fix.timestampMs, nowMs)} ago: ${coordinates}`
    );
  }
  if (linkUrl) sentences.push(`Follow me live: ${linkUrl}`);
  return sentences.join('\n');
}

/** Returns "1:12", or "1:01:12" from an hour on. */
export function formatElapsedTime(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  const pad = (value: number) => String(value % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  return minutes < 60
    ? `${minutes}:${pad(seconds)}`
    : `${Math.floor(minutes / 60)}:${pad(minutes)}:${pad(seconds)}`;
}
