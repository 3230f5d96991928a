import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps } from "react-native";
import { useDirection } from "../i18n/use-direction.ts";
import { FONTS, useColors, type Colors } from "./theme.ts";

// Large type is already readable, and at 200% would not fit a small phone.
const MAX_SCALE = { display: 1.2, title: 1.4, heading: 2, strong: 2, body: 2, caption: 2 };

interface Props extends TextProps {
  variant?: keyof typeof MAX_SCALE;
  color?: keyof Colors;
  centered?: boolean;
}

export function Text({ variant = "body", color, centered, style, ...props }: Props): ReactNode {
  const colors = useColors();
  const look = {
    color: colors[color ?? (variant === "caption" ? "neutral" : "ink")],
    writingDirection: useDirection(),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      style={[styles.base, styles[variant], look, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { textAlign: "start", fontVariant: ["tabular-nums"], flexShrink: 1 },
  centered: { textAlign: "center" },
  display: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
});
