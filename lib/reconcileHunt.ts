import type { Egg, Hunt, HuntStatus } from './hunt';

function getHuntStatus({ eggs, startedAt }: Hunt): HuntStatus {
  if (eggs.length === 0) return 'draft';
  if (eggs.every((egg) => egg.found)) return 'finished';
  return startedAt === null ? 'ready' : 'in_progress';
}

function getCurrentEggId(hunt: Hunt): string | null {
  if (hunt.startedAt === null) return null;
  const unfoundEggs = hunt.eggs.filter((egg) => !egg.found);
  const openEgg = unfoundEggs.find((egg) => !hunt.sequential && egg.id === hunt.currentEggId);
  return (openEgg ?? unfoundEggs[0])?.id ?? null;
}

/** Preserves the identity of unchanged values, so memoised components skip rendering. */
function renumberEggs(eggs: Egg[]): Egg[] {
  if (eggs.every((egg, index) => egg.position === index + 1)) return eggs;
  return eggs.map((egg, index) =>
    egg.position === index + 1 ? egg : { ...egg, position: index + 1 },
  );
}

/** Recomputes every derived field. Each change to a hunt ends here. */
export function reconcileHunt(hunt: Hunt): Hunt {
  const customClueIds = new Set(hunt.eggs.map((egg) => egg.customClueId));
  return {
    ...hunt,
    eggs: renumberEggs(hunt.eggs),
    customClues: hunt.customClues.filter((customClue) => customClueIds.has(customClue.id)),
    startedAt: hunt.eggs.length === 0 ? null : hunt.startedAt,
    status: getHuntStatus(hunt),
    currentEggId: getCurrentEggId(hunt),
  };
}
