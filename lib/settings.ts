import { z } from 'zod/v3';

import { PASSCODE_PATTERN } from './limits';
import { lockoutSchema, NO_LOCKOUT } from './lockout';

export const settingsSchema = z.object({
  passcode: z.string().regex(PASSCODE_PATTERN).nullable(),
  passcodeLockout: lockoutSchema,
  soundOn: z.boolean(),
  premium: z.boolean(),
  lastRestoreAt: z.string().datetime().nullable(),
  /** The hunt that is open in Play, so that a relaunch returns to it. */
  activeHuntId: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  passcode: null,
  passcodeLockout: NO_LOCKOUT,
  soundOn: true,
  premium: false,
  lastRestoreAt: null,
  activeHuntId: null,
};
