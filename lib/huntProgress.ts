import type { Egg, Hunt } from './hunt';
import { INITIAL_EGG_PROGRESS, updateEgg } from './huntEdits';
import { NO_LOCKOUT } from './lockout';
import { reconcileHunt } from './reconcileHunt';

export function findEgg(hunt: Hunt, eggId: string | null): Egg | undefined {
  return hunt.eggs.find((egg) => egg.id === eggId);
}

export function countFoundEggs(hunt: Hunt): number {
  return hunt.eggs.filter((egg) => egg.found).length;
}

export function findLastFoundEgg(hunt: Hunt): Egg | undefined {
  return hunt.eggs
    .filter((egg) => egg.found)
    .sort((first, second) => Date.parse(first.foundAt ?? '') - Date.parse(second.foundAt ?? ''))
    .at(-1);
}

export function startHunt(hunt: Hunt, now: string): Hunt {
  return reconcileHunt({ ...hunt, startedAt: hunt.startedAt ?? now });
}

/** Has no effect in sequential mode, where the current egg is the first unfound one. */
export function selectEgg(hunt: Hunt, eggId: string): Hunt {
  if (findEgg(hunt, eggId)?.found !== false) return hunt;
  return reconcileHunt({ ...hunt, currentEggId: eggId });
}

/** Has no effect unless `eggId` is the current egg, so a repeated call marks one egg. */
export function markEggFound(hunt: Hunt, eggId: string, now: string): Hunt {
  const foundEgg = findEgg(hunt, eggId);
  if (!foundEgg || eggId !== hunt.currentEggId) return hunt;
  const nextEgg = hunt.eggs.find((egg) => !egg.found && egg.position > foundEgg.position);
  return updateEgg({ ...hunt, currentEggId: nextEgg?.id ?? null }, eggId, {
    found: true,
    foundAt: now,
    pinLockout: NO_LOCKOUT,
  });
}

export function markEggUnfound(hunt: Hunt, eggId: string): Hunt {
  return updateEgg({ ...hunt, currentEggId: eggId }, eggId, { found: false, foundAt: null });
}

export function resetHunt(hunt: Hunt): Hunt {
  const eggs = hunt.eggs.map((egg) => ({ ...egg, ...INITIAL_EGG_PROGRESS }));
  return reconcileHunt({ ...hunt, eggs, startedAt: null });
}
