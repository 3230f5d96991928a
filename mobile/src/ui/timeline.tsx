import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconBadge, type IconName } from "./icon.tsx";
import { Column, Row } from "./layout.tsx";
import { Text } from "./text.tsx";
import { SPACE, useColors, type Tone } from "./theme.ts";

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  when: string;
  children?: ReactNode;
}

export function TimelineStep({ icon, tone, title, when, children }: Props): ReactNode {
  const backgroundColor = useColors().line;
  return (
    <Row style={styles.step}>
      <View style={styles.rail}>
        <IconBadge name={icon} tone={tone} size={36} />
        <View style={[styles.line, { backgroundColor }]} />
      </View>
      <Column fill gap="xs" style={styles.content}>
        <Column>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{when}</Text>
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: "stretch" },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 2 },
  content: { paddingBottom: SPACE.l },
});
