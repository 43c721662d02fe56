import { openSettings } from 'expo-linking';

import { createStoreBilling } from './billing/storeBilling';
import { createDevicePhotoStorage } from './photos/devicePhotoStorage';
import { createDevicePrinter } from './printing/devicePrinter';
import type { Services } from './Services';
import { createDeviceSpeech } from './speech/deviceSpeech';
import { createAsyncStorageHuntStore } from './storage/asyncStorageHuntStore';

export function createDeviceServices(): Services {
  return {
    huntStore: createAsyncStorageHuntStore(),
    billing: createStoreBilling(),
    photoStorage: createDevicePhotoStorage(),
    speech: createDeviceSpeech(),
    printer: createDevicePrinter(),
    openSystemSettings: openSettings,
  };
}
