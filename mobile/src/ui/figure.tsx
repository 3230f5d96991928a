import type { ReactNode } from "react";
import { Column } from "./layout.tsx";
import { Text } from "./text.tsx";

/** A number with its name. Figures in a row share it equally. */
export function Figure({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <Column fill accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="caption">{label}</Text>
      <Text variant="title">{value}</Text>
    </Column>
  );
}
