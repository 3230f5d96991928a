import { isRefusalCode } from "@staff-clock/core/refusals";
import type { ReactNode } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useDirection } from "../i18n/use-direction.ts";
import { useAnnouncement } from "./banner.tsx";
import { Column } from "./layout.tsx";
import { Text } from "./text.tsx";
import { FONTS, MIN_TARGET, RADIUS, SPACE, useColors } from "./theme.ts";

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
  label: string;
  /** Addresses and codes run left to right in either language. */
  kind?: "words" | "address" | "code";
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  kind = "words",
  ...inputProps
}: Props<Values>): ReactNode {
  const colors = useColors();
  const direction = useDirection();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const look = {
    color: colors.ink,
    backgroundColor: colors.card,
    borderColor: fieldState.error ? colors.harm : colors.outline,
  };
  return (
    <Field label={label} error={fieldState.error?.message}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCorrect={kind === "words"}
        placeholderTextColor={colors.neutral}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        style={[styles.input, look, styles[kind === "words" ? direction : kind]]}
        {...inputProps}
      />
    </Field>
  );
}

interface FieldProps {
  label: string;
  /** A refusal code from a schema, or words that are already translated. */
  error: string | undefined;
  children: ReactNode;
}

export function Field({ label, error, children }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const message = error && isRefusalCode(error) ? t(`refusals.${error}`) : error;
  useAnnouncement(message);
  return (
    <Column gap="xs">
      <Text variant="strong">{label}</Text>
      {children}
      {message ? (
        <Text variant="caption" color="harm" role="alert">
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TARGET,
    padding: SPACE.m,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    fontFamily: FONTS.regular,
    fontSize: 17,
  },
  // Unlike Text, a native input is not told the layout's direction, so its sides are literal.
  rtl: { writingDirection: "rtl", textAlign: "right" },
  ltr: { writingDirection: "ltr", textAlign: "left" },
  address: { writingDirection: "ltr", textAlign: "left" },
  code: { writingDirection: "ltr", textAlign: "center", fontSize: 26, letterSpacing: 6 },
});
