import { useWatch, type Control } from 'react-hook-form';

import { useValidatedForm } from './useValidatedForm';
import { photoClueFormSchema, textClueFormSchema } from '../lib/forms';
import type { ClueDraft, Egg } from '../lib/hunt';
import type { ClueFields } from '../lib/huntEdits';

export type ClueFormControl = Control<ClueDraft, unknown, ClueFields>;

export function useClueForm(clueType: Egg['clueType'], defaultValues: ClueDraft) {
  const schema = clueType === 'customPhoto' ? photoClueFormSchema : textClueFormSchema;
  return useValidatedForm<ClueDraft, ClueFields>(schema, defaultValues);
}

export function useHasClueChanges(control: ClueFormControl, savedValues: ClueDraft): boolean {
  const values = useWatch({ control });
  const fieldNames = ['text', 'hint', 'answerNote', 'pin'] as const;
  return fieldNames.some((name) => values[name] !== savedValues[name]);
}
