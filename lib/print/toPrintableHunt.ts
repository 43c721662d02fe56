import { getEggLabel, getPlacementNote } from '../eggLabels';
import type { Hunt } from '../hunt';
import { findHunterForEgg, getEggColor } from '../hunters';
import type { PrintableHunt } from './PrintableHunt';

export function toPrintableHunt(
  hunt: Hunt,
  getPhotoUri: (fileName: string) => string | null,
): PrintableHunt {
  return {
    name: hunt.name,
    eggs: hunt.eggs.map((egg) => ({
      position: egg.position,
      color: getEggColor(hunt.hunters, egg.position),
      clueText: egg.text,
      photoUri: egg.photoUri && getPhotoUri(egg.photoUri),
      hint: egg.hint,
      hunterName: findHunterForEgg(hunt.hunters, egg.position)?.name ?? null,
      label: getEggLabel(egg),
      placementNote: getPlacementNote(egg),
      pin: egg.pin,
    })),
  };
}
