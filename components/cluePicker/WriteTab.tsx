import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { useStores } from '../../hooks/AppProvider';
import { goBack } from '../../hooks/navigation';
import { useBlurEffect } from '../../hooks/useBlurEffect';
import { useClueForm, useHasClueChanges } from '../../hooks/useClueForm';
import { useEditHunt } from '../../hooks/useEditHunt';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { EMPTY_CLUE_DRAFT, toStoredDraft } from '../../lib/forms';
import { addTextEgg, setHuntOptions } from '../../lib/huntEdits';
import { layout } from '../../theme';
import { ClueDetailFields, ClueTextField } from '../clueEditor/ClueFields';
import type { HuntScreenProps } from '../shell/HuntRoute';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { ScreenScrollView } from '../ui/Screen';

export function WriteTab({ hunt }: HuntScreenProps) {
  const { hunts, feedback } = useStores();
  const editHunt = useEditHunt(hunt.id);
  const form = useClueForm('customText', hunt.clueDraft ?? EMPTY_CLUE_DRAFT);
  const { control, getValues, handleSubmit, reset } = form;
  const clearForm = () => reset(EMPTY_CLUE_DRAFT);
  const hasChanges = useHasClueChanges(control, EMPTY_CLUE_DRAFT);
  // On another tab the draft is stored, so leaving from there loses nothing.
  const allowLeaving = useUnsavedChangesGuard(useIsFocused() && hasChanges, clearForm);

  // The Photo tab can open system settings, where a permission change may terminate the app.
  const storeDraft = useCallback(() => {
    const clueDraft = toStoredDraft(getValues());
    const storedHunt = hunts.getState().hunts.get(hunt.id);
    if (storedHunt && storedHunt.clueDraft !== clueDraft) {
      editHunt((current) => setHuntOptions(current, { clueDraft }));
    }
  }, [editHunt, getValues, hunt.id, hunts]);
  useBlurEffect(storeDraft);

  const saveClue = handleSubmit((fields) => {
    if (!editHunt((current, context) => addTextEgg(current, fields, context))) return;
    feedback.getState().showToast(`Egg ${hunt.eggs.length + 1} added`);
    clearForm();
    allowLeaving();
    goBack();
  });

  return (
    <>
      <ScreenScrollView>
        <ClueTextField control={control} />
        <ClueDetailFields control={control} />
      </ScreenScrollView>
      <BottomBar>
        <Button label="Save" onPress={() => void saveClue()} style={layout.fill} />
      </BottomBar>
    </>
  );
}
