export interface Speech {
  /** Resolves to the id of an on-device English voice, or null when none exists. Never rejects. */
  findVoiceId(): Promise<string | null>;
  /** Interrupts current speech. Resolves when `text` ends, is stopped or fails. Never rejects. */
  speak(text: string, voiceId: string): Promise<void>;
  stop(): void;
}
