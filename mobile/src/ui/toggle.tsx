import type { ReactNode } from "react";
import { Switch, View } from "react-native";
import { useColors } from "./theme.ts";

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: Props): ReactNode {
  const { accent, outline } = useColors();
  // In a View, because on iOS a Switch aligns itself to the top of its row.
  return (
    <View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={(next) => onChange(next)}
        trackColor={{ true: accent, false: outline }}
      />
    </View>
  );
}
