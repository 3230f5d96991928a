import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../ui/screen.tsx";
import { useMembership } from "../workplace/membership.ts";
import { MemberMonth } from "./member-month.tsx";

export function MyShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, workplace } = useMembership();
  return (
    <Screen title={t("shifts.mine")} subtitle={workplace.name} place="tab">
      <MemberMonth memberId={id} />
    </Screen>
  );
}
