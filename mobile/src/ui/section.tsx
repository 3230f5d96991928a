import type { ReactNode } from "react";
import { Column } from "./layout.tsx";
import { Text } from "./text.tsx";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="s">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
