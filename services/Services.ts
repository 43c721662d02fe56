import type { Billing } from './billing/Billing';
import type { PhotoStorage } from './photos/PhotoStorage';
import type { Printer } from './printing/Printer';
import type { Speech } from './speech/Speech';
import type { HuntStore } from './storage/HuntStore';

/** Everything that an entry point passes to `registerApp`. */
export interface Services {
  huntStore: HuntStore;
  billing: Billing;
  photoStorage: PhotoStorage;
  speech: Speech;
  printer: Printer;
  openSystemSettings(): Promise<void>;
}
