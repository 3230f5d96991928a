import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "./icon.tsx";
import { Card, Column, Row } from "./layout.tsx";
import { Text } from "./text.tsx";
import { SPACE } from "./theme.ts";
import { Touchable } from "./touchable.tsx";

interface Props {
  leading?: ReactNode;
  title: string;
  detail?: string;
  pills?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ leading, title, detail, pills, trailing, onPress }: Props): ReactNode {
  const card = (
    <Card style={styles.card}>
      {leading}
      <Column fill>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {pills ? (
          <Row gap="xs" wrap style={styles.pills}>
            {pills}
          </Row>
        ) : null}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-forward" color="outline" size={16} />}
    </Card>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{card}</Touchable> : card;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: SPACE.m },
  pills: { marginTop: SPACE.xs },
});
