import type { EggColor } from '../hunt';

export interface PrintableEgg {
  position: number;
  color: EggColor;
  /** Null for a photo clue. */
  clueText: string | null;
  /** Null for a text clue, and for a photo clue whose file is missing. */
  photoUri: string | null;
  hint: string | null;
  /** The hunter whose turn this egg is, when the hunt has hunters. */
  hunterName: string | null;
  /** The remaining fields are answers, printed only on the answer sheet. */
  label: string;
  placementNote: string | null;
  pin: string | null;
}

export interface PrintableHunt {
  name: string;
  eggs: PrintableEgg[];
}
