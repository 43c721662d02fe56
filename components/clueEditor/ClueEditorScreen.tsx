import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ClueDetailFields, ClueTextField } from './ClueFields';
import { CustomClueBanner } from './CustomClueBanner';
import { PhotoSection } from './PhotoSection';
import { RiddleSection } from './RiddleSection';
import { RiddleSwitchSheet } from './RiddleSwitchSheet';
import { goBack } from '../../hooks/navigation';
import { useClueForm, useHasClueChanges } from '../../hooks/useClueForm';
import { useEditHunt } from '../../hooks/useEditHunt';
import { useFeedbackStore } from '../../hooks/useStoreState';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { toClueDraft } from '../../lib/forms';
import { removeEgg, switchRiddle, updateEgg, type ClueFields } from '../../lib/huntEdits';
import { getLocationRiddles, type LibraryRiddle } from '../../lib/library';
import { getHuntRoutes } from '../../lib/routes';
import { layout } from '../../theme';
import type { EggScreenProps } from '../shell/HuntRoute';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Screen, ScreenScrollView } from '../ui/Screen';

export function ClueEditorScreen({ hunt, egg }: EggScreenProps) {
  const editHunt = useEditHunt(hunt.id);
  const showDialog = useFeedbackStore((state) => state.showDialog);
  const [isSwitchingRiddle, setIsSwitchingRiddle] = useState(false);
  const [selectedRiddle, setSelectedRiddle] = useState<LibraryRiddle | null>(null);
  const { control, getValues, handleSubmit, reset, setValue } = useClueForm(
    egg.clueType,
    toClueDraft(egg),
  );
  const allowLeaving = useUnsavedChangesGuard(useHasClueChanges(control, toClueDraft(egg)));

  function saveFields(fields: ClueFields): boolean {
    return editHunt((current, context) => {
      const switched = selectedRiddle && switchRiddle(current, egg.id, selectedRiddle, context);
      return updateEgg(switched ?? current, egg.id, fields);
    });
  }

  function closeEditor() {
    allowLeaving();
    goBack();
  }

  const saveAndClose = handleSubmit((fields) => {
    if (saveFields(fields)) closeEditor();
  });

  // The camera can open system settings, where a permission change may terminate the app.
  const saveAndRetake = handleSubmit((fields) => {
    if (!saveFields(fields)) return;
    reset(toClueDraft({ ...egg, ...fields }));
    router.push(getHuntRoutes(hunt.id).getRetakeRoute(egg.id));
  });

  function selectRiddle(riddle: LibraryRiddle) {
    setIsSwitchingRiddle(false);
    setSelectedRiddle(riddle.id === egg.libraryRiddleId ? null : riddle);
    setValue('text', riddle.text);
    const hasLibraryHint = getLocationRiddles(riddle.locationId).some(
      ({ hint }) => hint === getValues('hint'),
    );
    if (hasLibraryHint) setValue('hint', riddle.hint);
  }

  function confirmDeletion() {
    function deleteEgg() {
      editHunt((current) => removeEgg(current, egg.id));
      closeEditor();
    }
    showDialog({
      title: `Delete egg ${egg.position}?`,
      message: `Its ${egg.photoUri ? 'photo' : 'clue'} will be deleted. This can’t be undone.`,
      actions: [{ label: 'Delete egg', isDestructive: true, onPress: deleteEgg }],
    });
  }

  const riddleSheet = isSwitchingRiddle && egg.locationId !== null && (
    <RiddleSwitchSheet
      locationId={egg.locationId}
      selectedRiddleId={selectedRiddle?.id ?? egg.libraryRiddleId}
      onSelect={selectRiddle}
      onClose={() => setIsSwitchingRiddle(false)}
    />
  );

  return (
    <Screen header={<Header title={`Egg ${egg.position}`} />} overlay={riddleSheet}>
      <ScreenScrollView>
        {egg.clueType === 'library' ? (
          <RiddleSection
            egg={egg}
            text={selectedRiddle?.text ?? egg.text}
            onSwitch={() => {
              Keyboard.dismiss();
              setIsSwitchingRiddle(true);
            }}
          />
        ) : (
          <CustomClueBanner />
        )}
        {egg.clueType === 'customText' && <ClueTextField control={control} />}
        {egg.clueType === 'customPhoto' && (
          <PhotoSection fileName={egg.photoUri} onRetake={() => void saveAndRetake()} />
        )}
        <ClueDetailFields control={control} />
      </ScreenScrollView>
      <BottomBar>
        <Button
          variant="destructive"
          label="Delete"
          icon="trash-outline"
          onPress={confirmDeletion}
        />
        <Button label="Save" onPress={() => void saveAndClose()} style={layout.fill} />
      </BottomBar>
    </Screen>
  );
}
