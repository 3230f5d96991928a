import type { Shift } from "@staff-clock/core/api/shifts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "../../ui/pill.tsx";

const TONES = {
  open: "accent",
  pending_exit: "attention",
  closed: "neutral",
  voided: "harm",
} as const;

export function StatusPill({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const status = shift.claimedEndAt ? "claimed" : shift.status;
  return <Pill tone={TONES[shift.status]} label={t(`shifts.status.${status}`)} />;
}
