import type { ReactNode } from "react";
import { Modal, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDirection } from "../i18n/use-direction.ts";
import { Column } from "./layout.tsx";
import { SPACE, useColors } from "./theme.ts";

export function Sheet({
  onClose,
  children,
}: {
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const colors = useColors();
  // A modal is a new native root, and does not inherit the app's direction.
  const direction = useDirection();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.l;
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <Column fill style={{ direction, backgroundColor: colors.scrim }}>
        <Pressable accessible={false} style={styles.outside} onPress={onClose} />
        <Column gap="m" style={[styles.sheet, { backgroundColor: colors.card, paddingBottom }]}>
          {children}
        </Column>
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  outside: { flex: 1 },
  sheet: { padding: SPACE.l, borderTopStartRadius: SPACE.xl, borderTopEndRadius: SPACE.xl },
});
