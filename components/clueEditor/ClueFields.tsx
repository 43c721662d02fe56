import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { ClueFormControl } from '../../hooks/useClueForm';
import { useSettingsStore } from '../../hooks/useStoreState';
import { TEXT_RULES } from '../../lib/forms';
import { normalizeDigits } from '../../lib/text';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';

interface ClueFieldsProps {
  control: ClueFormControl;
}

export function ClueTextField({ control }: ClueFieldsProps) {
  return (
    <FormTextField
      control={control}
      name="text"
      label="Clue"
      rule={TEXT_RULES.clue}
      placeholder="A riddle, a rhyme or a family joke"
      multiline
      style={styles.clue}
    />
  );
}

/** The optional fields that every kind of egg has. */
export function ClueDetailFields({ control }: ClueFieldsProps) {
  const passcode = useSettingsStore((state) => state.settings.passcode);
  const pin = useWatch({ control, name: 'pin' });
  return (
    <>
      <FormTextField
        control={control}
        name="hint"
        label="Hint"
        isOptional
        rule={TEXT_RULES.hint}
        placeholder="A nudge for when they’re stuck"
        multiline
        style={styles.hint}
      />
      <FormTextField
        control={control}
        name="answerNote"
        label="Where it’s hidden"
        isOptional
        rule={TEXT_RULES.answerNote}
        helpText="Only grown-ups see this."
      />
      <FormTextField
        control={control}
        name="pin"
        label="Egg PIN"
        isOptional
        inputMode="numeric"
        autoComplete="off"
        helpText="4 to 6 digits. Hide it with the egg, and hunters type it to move on."
        style={styles.pin}
      />
      {normalizeDigits(pin) === passcode && (
        <Notice
          tone="premium"
          icon="warning"
          message="This PIN is also your passcode"
          detail="Hunters who find it could unlock the answers."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clue: { minHeight: 120, maxHeight: 200 },
  hint: { maxHeight: 140 },
  pin: { letterSpacing: 4 },
});
