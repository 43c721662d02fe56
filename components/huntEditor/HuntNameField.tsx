import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEditHunt } from '../../hooks/useEditHunt';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { huntNameFormSchema, TEXT_RULES } from '../../lib/forms';
import type { Hunt } from '../../lib/hunt';
import { setHuntOptions } from '../../lib/huntEdits';
import { layout, sizes, spacing } from '../../theme';
import { StatusBadge } from '../hunt/StatusBadge';
import { AppText } from '../ui/AppText';
import { FormTextField } from '../ui/FormTextField';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The title of the editor, which becomes a field when pressed and saves each valid name. */
export function HuntNameField({ hunt }: { hunt: Hunt }) {
  const editHunt = useEditHunt(hunt.id);
  const [isEditing, setIsEditing] = useState(false);
  const { control, handleSubmit } = useValidatedForm(
    huntNameFormSchema,
    { name: hunt.name },
    { shouldFocusError: false },
  );
  const saveName = handleSubmit((options) =>
    editHunt((current) => setHuntOptions(current, options)),
  );
  const closeIfValid = handleSubmit(() => setIsEditing(false));

  if (isEditing) {
    return (
      <View style={styles.field}>
        <FormTextField
          control={control}
          name="name"
          label="Hunt name"
          rule={TEXT_RULES.huntName}
          autoFocus
          returnKeyType="done"
          onChangeText={() => void saveName()}
          onBlur={() => void closeIfValid()}
        />
      </View>
    );
  }

  return (
    <View style={[layout.wrappingRow, styles.titleRow]}>
      <Touchable
        aria-label={`Rename ${hunt.name}`}
        onPress={() => setIsEditing(true)}
        style={[layout.row, styles.title]}
      >
        <AppText variant="screenTitle" style={layout.shrink}>
          {hunt.name}
        </AppText>
        <Icon name="pencil" size={18} color="textTertiary" />
      </Touchable>
      <StatusBadge status={hunt.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: spacing.md },
  titleRow: { justifyContent: 'space-between', paddingBottom: spacing.sm },
  title: { flexShrink: 1, minHeight: sizes.touchTarget },
});
