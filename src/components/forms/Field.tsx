import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { tidyText, visibleLength } from '@core/text';
import { STROKE, TOUCH_SIZE, colors, gap } from '@/theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  corner?: ReactNode;
  children: ReactNode;
}

/** A label above any control, and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  corner,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <Column spacing="xs">
      <Row spread>
        <Text variant="label">{label}</Text>
        {corner}
      </Row>
      {children}
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

export function FieldMessage({
  error,
  hint,
}: Pick<FieldFrameProps, 'error' | 'hint'>): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <Text variant="caption" color={error ? 'coral' : 'muted'} role={error ? 'alert' : undefined}>
      {error || hint}
    </Text>
  );
}

/** No `maxLength`: it cuts off a Hangul syllable that is still being composed. */
export interface TextBoxProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  invalid?: boolean;
  /** An icon or button inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A bare input, whose label only a screen reader hears: a search or message box. */
export function TextBox({
  label,
  invalid,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        selectionColor={colors.gold}
        keyboardAppearance="dark"
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}

interface FieldProps extends TextBoxProps, Pick<FieldFrameProps, 'error' | 'hint'> {
  /** Shows a counter up to this many characters. */
  limit?: number;
}

export function Field({ error, hint, limit, style, ...props }: FieldProps): ReactElement {
  const length = limit ? visibleLength(tidyText(props.value ?? '')) : 0;
  const counter = limit ? (
    <Text variant="caption" color={length > limit ? 'coral' : 'muted'}>
      {length}/{limit}
    </Text>
  ) : null;
  return (
    <FieldFrame label={props.label} error={error} hint={hint} corner={counter}>
      <TextBox
        {...props}
        invalid={Boolean(error)}
        style={[props.multiline && styles.tall, style]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: STROKE,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  focused: { borderColor: colors.gold },
  invalid: { borderColor: colors.coral },
  // Under 16 px, Safari zooms in on a focused input.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: gap.md,
    paddingVertical: 10,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 112, textAlignVertical: 'top' },
});
