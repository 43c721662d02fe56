import { StyleSheet, TextInput, View } from 'react-native';

import { colors, MAX_FONT_SCALE, radius, sizes, spacing, textStyles } from '../../theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

const LABEL = 'Search hiding spots';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps) {
  return (
    <View style={styles.field}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        aria-label={LABEL}
        placeholder={LABEL}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        selectionColor={colors.selection}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="controlBorder"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: colors.surfaceInput,
    borderColor: colors.borderStrong,
    borderRadius: radius.input,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    color: colors.textPrimary,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
});
