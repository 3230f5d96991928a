import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, SPACE, useColors } from "./theme.ts";

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: Props): ReactNode {
  return <View style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = "m", wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

export function Card({ gap = "m", style, ...props }: Props): ReactNode {
  const { card: backgroundColor, line: borderColor } = useColors();
  return (
    <Column gap={gap} style={[styles.card, { backgroundColor, borderColor }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  card: { padding: SPACE.l, borderRadius: RADIUS.card, borderWidth: 1 },
});
