import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "./layout.tsx";
import { Text } from "./text.tsx";
import { RADIUS, SPACE, useColors } from "./theme.ts";
import { Touchable } from "./touchable.tsx";

interface ChipsProps<Value> {
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function Choice<Value>({
  label,
  ...chips
}: ChipsProps<Value> & { label: string }): ReactNode {
  return (
    <Column gap="s" role="radiogroup" aria-label={label}>
      <Text variant="strong">{label}</Text>
      <Chips {...chips} />
    </Column>
  );
}

export function Chips<Value>({ options, value, onChange }: ChipsProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Row gap="s" wrap>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              { backgroundColor: isChosen ? colors.accent : colors.neutralSoft },
            ]}
          >
            <Text color={isChosen ? "card" : "ink"} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, paddingHorizontal: SPACE.l, borderRadius: RADIUS.round },
});
