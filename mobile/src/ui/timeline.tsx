import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconBadge, type IconName } from "./icon.tsx";
import { Column, Row } from "./layout.tsx";
import { Text } from "./text.tsx";
import { SPACE, useColors, type Tone } from "./theme.ts";

const BADGE_SIZE = 36;
const LINE_WIDTH = 2;

export function Timeline({ steps }: { steps: ReactElement[] }): ReactNode {
  const backgroundColor = useColors().line;
  return (
    <Column>
      {steps.map((step) => (
        <View key={step.key}>
          {step !== steps.at(-1) && <View style={[styles.line, { backgroundColor }]} />}
          {step}
        </View>
      ))}
    </Column>
  );
}

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  when: string;
  children?: ReactNode;
}

export function TimelineStep({ icon, tone, title, when, children }: Props): ReactNode {
  return (
    <Row style={styles.step}>
      <IconBadge name={icon} tone={tone} size={BADGE_SIZE} />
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
  step: { alignItems: "flex-start" },
  line: {
    position: "absolute",
    top: BADGE_SIZE,
    bottom: 0,
    start: (BADGE_SIZE - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
  },
  content: { paddingBottom: SPACE.l },
});
