import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Icon, type IconName } from "./icon.tsx";
import { Text } from "./text.tsx";
import { RADIUS, SPACE, useColors } from "./theme.ts";
import { Touchable } from "./touchable.tsx";

const LOOKS = {
  primary: { ground: "accent", ink: "card" },
  secondary: { ground: "accentSoft", ink: "accent" },
  harmful: { ground: "harmSoft", ink: "harm" },
  quiet: { ground: null, ink: "accent" },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  look = "primary",
  icon,
  busy,
  disabled,
  grow,
}: Props): ReactNode {
  const colors = useColors();
  const { ground, ink } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => onPress()}
      style={[styles.button, ground && { backgroundColor: colors[ground] }, grow && styles.grow]}
    >
      {busy && <ActivityIndicator color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} color={ink} />}
      <Text variant="strong" color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<Props, "label" | "onPress" | "disabled"> & { icon: IconName };

export function IconButton({ label, icon, onPress, disabled }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.icon}>
      <Icon name={icon} color={disabled ? "outline" : "ink"} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.field,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  icon: { alignItems: "center" },
});
