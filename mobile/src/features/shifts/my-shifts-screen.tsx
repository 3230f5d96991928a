import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { Row } from "../../ui/layout.tsx";
import { Screen } from "../../ui/screen.tsx";
import { useShownMonth } from "../report/month-switcher.tsx";
import { useMembership } from "../workplace/membership.ts";
import { MemberMonth } from "./member-month.tsx";

export function MyShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, workplace } = useMembership();
  return (
    <Screen
      title={t("shifts.mine")}
      subtitle={workplace.name}
      place="tab"
      footer={<RequestButtons />}
    >
      <MemberMonth memberId={id} />
    </Screen>
  );
}

function RequestButtons(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const month = useShownMonth();
  const isActive = useMembership().status === "active";
  return (
    <Row gap="s">
      {isActive && (
        <Button
          grow
          look="secondary"
          icon="add"
          label={t("requests.kind.missing_shift")}
          onPress={() => router.navigate(`/missing-shift?month=${month}`)}
        />
      )}
      <Button
        grow
        look="secondary"
        label={t("requests.mine")}
        onPress={() => router.navigate("/my-requests")}
      />
    </Row>
  );
}
