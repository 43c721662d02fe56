import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { measureText, type TextRule } from '../../lib/forms';
import { colors, layout, MAX_FONT_SCALE, radius, sizes, spacing, textStyles } from '../../theme';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  isOptional?: boolean;
  /** Shows the live count. Input is never cut to the limit. */
  rule?: TextRule;
  helpText?: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional = false,
  rule,
  helpText,
  onChangeText,
  onBlur,
  style,
  ...inputProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const message = error?.message ?? helpText;
  useAnnouncement(error?.message);

  return (
    <View style={styles.field}>
      <View style={layout.row}>
        <AppText aria-hidden variant="label" color="textTertiary" style={layout.fill}>
          {isOptional ? `${label} · optional` : label}
        </AppText>
        {rule && (
          <AppText variant="label" color={error ? 'danger' : 'textTertiary'}>
            {measureText(value, rule)}/{rule.maxLength}
          </AppText>
        )}
      </View>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={message}
        value={value}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        selectionColor={colors.selection}
        style={[styles.input, isFocused && styles.focused, error && styles.invalid, style]}
        {...inputProps}
      />
      {message !== undefined && (
        <View style={styles.message}>
          {error && <Icon name="alert-circle" size={16} color="danger" />}
          <AppText variant="caption" color={error ? 'danger' : 'textSecondary'} style={layout.fill}>
            {message}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    backgroundColor: colors.surfaceInput,
    borderColor: colors.borderStrong,
    borderRadius: radius.input,
    borderWidth: 1.5,
    color: colors.textPrimary,
    // No line height: it misaligns single-line input on iOS.
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.button.fontSize,
    textAlignVertical: 'top',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
