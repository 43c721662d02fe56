import { z } from 'zod/v3';

import { PIN_PATTERN } from './limits';
import { lockoutSchema } from './lockout';

export const EGG_COLORS = ['pink', 'yellow', 'teal', 'lilac', 'blue', 'orange'] as const;

const timestampSchema = z.string().datetime();

const eggSchema = z.object({
  id: z.string(),
  huntId: z.string(),
  position: z.number().int().positive(),
  clueType: z.enum(['library', 'customText', 'customPhoto']),
  libraryRiddleId: z.string().nullable(),
  locationId: z.string().nullable(),
  text: z.string().nullable(),
  /** A file name in photo storage. */
  photoUri: z.string().nullable(),
  hint: z.string().nullable(),
  answerNote: z.string().nullable(),
  pin: z.string().regex(PIN_PATTERN).nullable(),
  pinLockout: lockoutSchema,
  isPlaced: z.boolean(),
  found: z.boolean(),
  foundAt: timestampSchema.nullable(),
  customClueId: z.string().nullable(),
});

/** A ledger entry: each one counts against the free limit. */
const customClueSchema = z.object({
  id: z.string(),
  type: z.enum(['text', 'photo']),
  createdAt: timestampSchema,
});

const hunterSchema = z.object({ name: z.string(), color: z.enum(EGG_COLORS) });

/** The unvalidated fields of a text clue that has not been saved as an egg. */
const clueDraftSchema = z.object({
  text: z.string(),
  hint: z.string(),
  answerNote: z.string(),
  pin: z.string(),
});

export const huntSchema = z.object({
  id: z.string(),
  name: z.string(),
  sequential: z.boolean(),
  backgroundId: z.string(),
  musicId: z.string(),
  status: z.enum(['draft', 'ready', 'in_progress', 'finished']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  startedAt: timestampSchema.nullable(),
  currentEggId: z.string().nullable(),
  hunters: z.array(hunterSchema),
  completionMessage: z.string().nullable(),
  pictureHints: z.boolean(),
  clueDraft: clueDraftSchema.nullable(),
  /** Sorted by `position`. */
  eggs: z.array(eggSchema),
  customClues: z.array(customClueSchema),
});

export type Hunt = z.infer<typeof huntSchema>;
export type HuntStatus = Hunt['status'];
export type Egg = z.infer<typeof eggSchema>;
export type EggColor = (typeof EGG_COLORS)[number];
export type Hunter = z.infer<typeof hunterSchema>;
export type ClueDraft = z.infer<typeof clueDraftSchema>;
