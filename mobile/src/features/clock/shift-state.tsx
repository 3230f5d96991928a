import type { Shift } from "@staff-clock/core/api/shifts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { ElapsedSeconds, useStartLabel } from "../shifts/elapsed.tsx";
import { useMembership } from "../workplace/membership.ts";

export function ShiftState({ openShift }: { openShift: Shift | null }): ReactNode {
  return (
    <Column style={styles.state}>{openShift ? <OnShift shift={openShift} /> : <OffShift />}</Column>
  );
}

function OnShift({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const start = useStartLabel(shift.startAt);
  return (
    <>
      <Text variant="title" centered>
        {t("clock.onShiftSince", { start })}
      </Text>
      <ElapsedSeconds since={shift.startAt} />
    </>
  );
}

function OffShift(): ReactNode {
  const { t } = useTranslation();
  const name = useMembership().displayName;
  return (
    <>
      <Text color="neutral" centered numberOfLines={1}>
        {t("clock.hello", { name })}
      </Text>
      <Text variant="display" centered>
        {t("clock.offShift")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: "center" },
});
