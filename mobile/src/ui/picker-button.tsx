import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "./icon.tsx";
import { Text } from "./text.tsx";
import { RADIUS, SPACE, useColors } from "./theme.ts";
import { Touchable } from "./touchable.tsx";

interface Props {
  icon: IconName;
  label: string;
  value: string;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function PickerButton({ icon, label, value, onPress }: Props): ReactNode {
  const { card: backgroundColor, outline: borderColor } = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={value}
      onPress={onPress}
      style={[styles.button, { backgroundColor, borderColor }]}
    >
      <Icon name={icon} color="accent" size={20} />
      <Text>{value}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: "45%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
