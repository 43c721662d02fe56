import { useEffect } from 'react';
import { View } from 'react-native';

import { useHuntsStore } from '../../hooks/useStoreState';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { huntNameFormSchema, TEXT_RULES } from '../../lib/forms';
import { createHunt } from '../../lib/huntEdits';
import { suggestHuntName } from '../../lib/huntList';
import { layout } from '../../theme';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface NewHuntSheetProps {
  onCreated: (huntId: string) => void;
  onClose: () => void;
}

export function NewHuntSheet({ onCreated, onClose }: NewHuntSheetProps) {
  const addHunt = useHuntsStore((state) => state.addHunt);
  const suggestedName = useHuntsStore((state) => suggestHuntName([...state.hunts.values()]));
  const { control, handleSubmit, setFocus } = useValidatedForm(huntNameFormSchema, {
    name: suggestedName,
  });

  // On iOS, `selectTextOnFocus` applies to the focus command but not to `autoFocus`.
  useEffect(() => setFocus('name'), [setFocus]);

  const submitName = handleSubmit(({ name }) => {
    onCreated(addHunt((context) => createHunt(name, context)).hunt.id);
  });

  return (
    <Sheet title="Name your hunt" onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Hunt name"
        rule={TEXT_RULES.huntName}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitName()}
      />
      <View style={layout.row}>
        <Button variant="secondary" label="Cancel" onPress={onClose} style={layout.fill} />
        <Button label="Create" onPress={() => void submitName()} style={layout.fill} />
      </View>
    </Sheet>
  );
}
