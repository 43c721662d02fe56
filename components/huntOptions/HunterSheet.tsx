import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useValidatedForm } from '../../hooks/useValidatedForm';
import { hunterFormSchema, TEXT_RULES } from '../../lib/forms';
import { EGG_COLORS, type Hunter } from '../../lib/hunt';
import { getUnusedColor, setHunter } from '../../lib/hunters';
import { colors, layout, radius, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { EggImage } from '../ui/EggImage';
import { FormTextField } from '../ui/FormTextField';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

interface HunterSheetProps {
  hunters: Hunter[];
  /** `hunters.length` adds a hunter. */
  hunterIndex: number;
  onSave: (hunters: Hunter[]) => void;
  onClose: () => void;
}

export function HunterSheet({ hunters, hunterIndex, onSave, onClose }: HunterSheetProps) {
  const hunter = hunters[hunterIndex];
  const [color, setColor] = useState(hunter?.color ?? getUnusedColor(hunters));
  const { control, handleSubmit } = useValidatedForm(hunterFormSchema, {
    name: hunter?.name ?? '',
  });
  const saveHunter = handleSubmit(({ name }) =>
    onSave(setHunter(hunters, hunterIndex, { name, color })),
  );

  return (
    <Sheet title={hunter ? 'Edit hunter' : 'New hunter'} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        rule={TEXT_RULES.hunterName}
        autoFocus={!hunter}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void saveHunter()}
      />
      <Section label="Their egg">
        <View role="radiogroup" aria-label="Their egg" style={styles.colors}>
          {EGG_COLORS.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-label={`${option} egg`}
              aria-checked={option === color}
              onPress={() => setColor(option)}
              style={[layout.center, styles.color, option === color && styles.selectedColor]}
            >
              <EggImage color={option} height={44} />
            </Touchable>
          ))}
        </View>
      </Section>
      <View style={layout.row}>
        {hunter && (
          <Button
            variant="destructive"
            label="Remove"
            onPress={() => onSave(hunters.toSpliced(hunterIndex, 1))}
          />
        )}
        <Button label="Save" onPress={() => void saveHunter()} style={layout.fill} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  colors: { flexDirection: 'row' },
  color: {
    flex: 1,
    paddingVertical: spacing.xs,
    borderColor: 'transparent',
    borderRadius: radius.button,
    borderWidth: 2,
  },
  selectedColor: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
});
