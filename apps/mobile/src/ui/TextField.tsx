import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FieldError } from './FieldError';
import { HStack, VStack } from './Stack';
import { Caption, Text } from './Text';
import { FONTS, RADIUS, SPACING, TEXT_VARIANTS } from './theme';
import { useColors } from './useColors';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown under the field, unless there is an error. */
  hint?: string;
  error?: string;
  /** A unit, shown at the end of the field. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, suffix, multiline, style, ...props }: TextFieldProps): ReactElement {
  const colors = useColors();
  const hasError = error !== undefined;
  return (
    <VStack gap="xs">
      <Caption variant="captionBold">{label}</Caption>
      <HStack
        gap="none"
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: hasError ? colors.error : colors.outline },
        ]}
      >
        <TextInput
          aria-label={label}
          multiline={multiline}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={[styles.input, multiline && styles.multiline, { color: colors.text }, style]}
          {...props}
        />
        {suffix !== undefined && (
          <Text color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </HStack>
      {hasError && <FieldError message={error} />}
      {!hasError && hint !== undefined && <Caption>{hint}</Caption>}
    </VStack>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multiline: { minHeight: 112, maxHeight: 280, textAlignVertical: 'top' },
  suffix: { paddingRight: SPACING.md },
});
