import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./text.tsx";
import { RADIUS, SPACE, useColors, type Tone } from "./theme.ts";

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderRadius: RADIUS.field,
  },
});
