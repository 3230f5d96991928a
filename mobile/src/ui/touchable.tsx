import type { ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from "react-native";
import { MIN_TARGET } from "./theme.ts";

type Props = Omit<PressableProps, "style"> & Pick<ViewProps, "style">;

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: "center" },
  dimmed: { opacity: 0.55 },
});
