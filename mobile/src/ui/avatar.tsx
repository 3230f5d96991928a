import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./text.tsx";
import { RADIUS, useColors } from "./theme.ts";

export function Avatar({ name }: { name: string }): ReactNode {
  const backgroundColor = useColors().accentSoft;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <Text variant="strong" color="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

function initialsOf(name: string): string {
  const firstLetters = name.split(" ").flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return firstLetters.slice(0, 2).join("").toUpperCase();
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
