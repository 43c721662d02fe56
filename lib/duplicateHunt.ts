import type { Hunt } from './hunt';
import { resetHunt } from './huntProgress';
import { assertCustomClueLimit, type EditContext } from './huntRules';
import { MAX_HUNT_NAME_LENGTH } from './limits';
import { reconcileHunt } from './reconcileHunt';
import { truncateCodePoints } from './text';

const COPY_SUFFIX = ' (copy)';

function getCopyName(name: string): string {
  const maxLength = MAX_HUNT_NAME_LENGTH - COPY_SUFFIX.length;
  return truncateCodePoints(name, maxLength).trimEnd() + COPY_SUFFIX;
}

export function removeCustomEggs(hunt: Hunt): Hunt {
  return reconcileHunt({ ...hunt, eggs: hunt.eggs.filter((egg) => egg.clueType === 'library') });
}

/** `copiedFileNames` maps each photo file name of `hunt` to the file name of its copy. */
export function duplicateHunt(
  hunt: Hunt,
  copiedFileNames: Map<string, string>,
  context: EditContext,
): Hunt {
  assertCustomClueLimit(hunt.customClues.length, context);
  const { now, createId } = context;
  const id = createId();
  const copiedClues = new Map(
    hunt.customClues.map((clue) => [clue.id, { ...clue, id: createId(), createdAt: now }]),
  );
  return resetHunt({
    ...hunt,
    id,
    name: getCopyName(hunt.name),
    createdAt: now,
    updatedAt: now,
    clueDraft: null,
    customClues: [...copiedClues.values()],
    eggs: hunt.eggs.map((egg) => ({
      ...egg,
      id: createId(),
      huntId: id,
      customClueId: egg.customClueId && (copiedClues.get(egg.customClueId)?.id ?? null),
      photoUri: egg.photoUri && (copiedFileNames.get(egg.photoUri) ?? null),
    })),
  });
}
