// A text input with its label, hint or error, and an optional counter.

import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { radii, spacing } from '../../theme/metrics';
import { fonts } from '../../theme/typography';
import { InlineError } from '../feedback/InlineError';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { useIsLargeText } from '../layout/useIsLargeText';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, for a search or a reply field. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  hint?: string;
  errorMessage?: string;
  /** Shows the length against `maxLength`. */
  hasCounter?: boolean;
  accessory?: ReactNode;
  inputRef?: (input: { focus: () => void } | null | undefined) => void;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  errorMessage,
  hasCounter,
  accessory,
  inputRef,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  const hasSpaceForIcon = !useIsLargeText() || isLabelHidden;
  const idleBorderColor = isFocused ? palette.accent : palette.fill;
  const borderColor = errorMessage ? palette.warning : idleBorderColor;

  return (
    <Column gap="s">
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[styles.box, { backgroundColor: palette.fill, borderColor }]}
      >
        {icon && hasSpaceForIcon && (
          <Icon icon={icon} color="textSecondary" maxFontSizeMultiplier={1.4} />
        )}
        <Input
          ref={inputRef}
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.textSecondary}
          selectionColor={palette.accent}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: palette.text },
            style,
          ]}
        />
        {accessory}
      </View>
      {errorMessage || hint || hasCounter ? (
        <Row align="flex-start">
          <Column isFlexible>
            {errorMessage ? (
              <InlineError message={errorMessage} />
            ) : (
              <AppText variant="detail" color="textSecondary">
                {hint}
              </AppText>
            )}
          </Column>
          {hasCounter && (
            <AppText variant="detail" color="textSecondary" isTabular>
              {inputProps.value?.length ?? 0}/{inputProps.maxLength}
            </AppText>
          )}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.m + 2,
    borderWidth: 2,
    borderRadius: radii.m,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.s,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 84,
    paddingVertical: spacing.m,
    textAlignVertical: 'top',
  },
});
