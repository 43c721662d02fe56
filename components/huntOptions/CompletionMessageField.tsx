import { StyleSheet } from 'react-native';

import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { completionMessageFormSchema, TEXT_RULES } from '../../lib/forms';
import { FormTextField } from '../ui/FormTextField';

interface CompletionMessageFieldProps {
  message: string | null;
  onSave: (options: { completionMessage: string | null }) => void;
}

/** Saves each valid change. */
export function CompletionMessageField({ message, onSave }: CompletionMessageFieldProps) {
  const { control, handleSubmit, formState } = useValidatedForm(
    completionMessageFormSchema,
    { completionMessage: message ?? '' },
    { shouldFocusError: false },
  );
  useUnsavedChangesGuard(formState.errors.completionMessage !== undefined);
  return (
    <FormTextField
      control={control}
      name="completionMessage"
      label="Final message"
      isOptional
      rule={TEXT_RULES.completionMessage}
      placeholder="Your baskets are behind the sofa!"
      helpText="Shown only after the last egg is found."
      multiline
      onChangeText={() => void handleSubmit(onSave)()}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 88, maxHeight: 160 },
});
