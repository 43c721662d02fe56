import type { Egg, Hunt } from './hunt';
import {
  assertCustomClueLimit,
  assertEggLimit,
  HuntRuleError,
  type EditContext,
} from './huntRules';
import { isRiddleAvailable, type LibraryRiddle } from './library';
import { NO_LOCKOUT } from './lockout';
import { reconcileHunt } from './reconcileHunt';
import { DEFAULT_THEME } from './themes';

export type ClueFields = Pick<Egg, 'text' | 'hint' | 'answerNote' | 'pin'>;

export type HuntOptions = Pick<
  Hunt,
  | 'name'
  | 'sequential'
  | 'backgroundId'
  | 'musicId'
  | 'hunters'
  | 'completionMessage'
  | 'pictureHints'
  | 'clueDraft'
>;

/** The egg fields that a reset restores. */
export const INITIAL_EGG_PROGRESS = {
  found: false,
  foundAt: null,
  isPlaced: false,
  pinLockout: NO_LOCKOUT,
};

export function createHunt(name: string, { now, createId }: EditContext): Hunt {
  return {
    id: createId(),
    name,
    sequential: false,
    ...DEFAULT_THEME,
    status: 'draft',
    createdAt: now,
    updatedAt: now,
    startedAt: null,
    currentEggId: null,
    hunters: [],
    completionMessage: null,
    pictureHints: false,
    clueDraft: null,
    eggs: [],
    customClues: [],
  };
}

export function setHuntOptions(hunt: Hunt, options: Partial<HuntOptions>): Hunt {
  return reconcileHunt({ ...hunt, ...options });
}

type NewEggFields = Pick<Egg, 'clueType'> & Partial<Egg>;

function appendEgg(hunt: Hunt, fields: NewEggFields, context: EditContext): Hunt {
  assertEggLimit(hunt);
  const egg: Egg = {
    id: context.createId(),
    huntId: hunt.id,
    position: hunt.eggs.length + 1,
    libraryRiddleId: null,
    locationId: null,
    text: null,
    photoUri: null,
    hint: null,
    answerNote: null,
    pin: null,
    customClueId: null,
    ...INITIAL_EGG_PROGRESS,
    ...fields,
  };
  return reconcileHunt({ ...hunt, eggs: [...hunt.eggs, egg] });
}

function appendCustomEgg(hunt: Hunt, fields: NewEggFields, context: EditContext): Hunt {
  assertCustomClueLimit(1, context);
  const customClueId = context.createId();
  const type = fields.clueType === 'customPhoto' ? 'photo' : 'text';
  const customClues = hunt.customClues.concat({ id: customClueId, type, createdAt: context.now });
  return appendEgg({ ...hunt, customClues }, { ...fields, customClueId }, context);
}

function getRiddleFields(riddle: LibraryRiddle, { isPremium }: EditContext) {
  if (!isRiddleAvailable(riddle, isPremium)) throw new HuntRuleError('premiumRiddle');
  const { id, locationId, text, hint } = riddle;
  return { libraryRiddleId: id, locationId, text, hint };
}

export function addRiddleEgg(hunt: Hunt, riddle: LibraryRiddle, context: EditContext): Hunt {
  return appendEgg(hunt, { clueType: 'library', ...getRiddleFields(riddle, context) }, context);
}

export function addTextEgg(hunt: Hunt, fields: ClueFields, context: EditContext): Hunt {
  return appendCustomEgg(hunt, { clueType: 'customText', ...fields }, context);
}

export function addPhotoEgg(hunt: Hunt, fileName: string, context: EditContext): Hunt {
  return appendCustomEgg(hunt, { clueType: 'customPhoto', photoUri: fileName }, context);
}

export function updateEgg(hunt: Hunt, eggId: string, fields: Partial<Egg>): Hunt {
  const eggs = hunt.eggs.map((egg) => (egg.id === eggId ? { ...egg, ...fields } : egg));
  return reconcileHunt({ ...hunt, eggs });
}

export function switchRiddle(
  hunt: Hunt,
  eggId: string,
  riddle: LibraryRiddle,
  context: EditContext,
): Hunt {
  return updateEgg(hunt, eggId, getRiddleFields(riddle, context));
}

export function removeEgg(hunt: Hunt, eggId: string): Hunt {
  return reconcileHunt({ ...hunt, eggs: hunt.eggs.filter((egg) => egg.id !== eggId) });
}

export function moveEgg(hunt: Hunt, fromIndex: number, toIndex: number): Hunt {
  const egg = hunt.eggs[fromIndex];
  if (!egg || !hunt.eggs[toIndex]) return hunt;
  return reconcileHunt({
    ...hunt,
    eggs: hunt.eggs.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, egg),
  });
}

export function getPhotoFileNames(hunt: Hunt): string[] {
  return hunt.eggs.flatMap((egg) => egg.photoUri ?? []);
}
