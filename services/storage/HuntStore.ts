/** Raw stored text, so that a value which does not parse can be reported and left untouched. */
export interface StoredValues {
  huntJsons: string[];
  settingsJson: string | null;
}

/** Persists one value per hunt and one for settings. Each method rejects when storage fails. */
export interface HuntStore {
  readAll(): Promise<StoredValues>;
  writeHunt(id: string, json: string): Promise<void>;
  deleteHunt(id: string): Promise<void>;
  writeSettings(json: string): Promise<void>;
}
