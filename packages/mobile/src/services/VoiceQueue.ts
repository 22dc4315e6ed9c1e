// Speaks one announcement at a time, so that none talks over another.

import type { Speech } from './device/output';

type AnnouncementKind = 'maneuver' | 'warning';

interface Announcement {
  kind: AnnouncementKind;
  text: string;
}

export class VoiceQueue {
  private pending: Announcement[] = [];
  private isSpeaking = false;

  constructor(private readonly speech: Speech) {}

  /** A maneuver goes first, and replaces a maneuver that is still waiting. */
  announce(kind: AnnouncementKind, text: string): void {
    this.pending =
      kind === 'maneuver'
        ? [{ kind, text }, ...this.pending.filter(item => item.kind !== kind)]
        : [...this.pending, { kind, text }];
    if (!this.isSpeaking) void this.speakPending();
  }

  clearAnnouncements(): void {
    this.pending = [];
    this.speech.stopSpeaking();
  }

  private async speakPending(): Promise<void> {
    this.isSpeaking = true;
    for (let next = this.pending.shift(); next; next = this.pending.shift()) {
      await this.speech.speak(next.text);
    }
    this.isSpeaking = false;
  }
}
