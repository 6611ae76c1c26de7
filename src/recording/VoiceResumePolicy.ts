import { createEmitter } from '../utils/createEmitter';

import type { InterruptionReason } from './RecorderSession';

/** An interruption that began earlier than this was not caused by the voice command. */
const MAXIMUM_VOICE_COMMAND_MS = 60_000;

/**
 * The voice assistant takes the microphone to hear Save Clip. This decides when that interruption
 * ends in an automatic resume. The save and the end of the interruption can arrive in either order.
 */
export class VoiceResumePolicy {
  private readonly resumeEmitter = createEmitter<void>();
  private interruption: { startedAtMs: number; hasEnded: boolean; hasSave: boolean } | null = null;

  readonly addResumeListener = this.resumeEmitter.addListener;

  handleInterruption(reason: InterruptionReason): void {
    this.interruption =
      reason === 'otherApp' ? { startedAtMs: Date.now(), hasEnded: false, hasSave: false } : null;
  }

  handleInterruptionEnd(): void {
    if (this.interruption) this.interruption.hasEnded = true;
    this.emitResumeIfDue();
  }

  handleVoiceSave(): void {
    const { interruption } = this;
    if (interruption && Date.now() - interruption.startedAtMs <= MAXIMUM_VOICE_COMMAND_MS) {
      interruption.hasSave = true;
    }
    this.emitResumeIfDue();
  }

  isResumePending(): boolean {
    return this.interruption?.hasSave ?? false;
  }

  resetState(): void {
    this.interruption = null;
  }

  private emitResumeIfDue(): void {
    if (this.interruption?.hasEnded && this.interruption.hasSave) this.resumeEmitter.emitEvent();
  }
}
