import { changesApi, type Change } from "@staff-clock/core/api/changes";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../api/use-api.ts";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Row } from "../../ui/layout.tsx";

export function AnswerButtons({ change: { id, shiftId } }: { change: Change }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const accept = useWrite((api) =>
    api.call(changesApi.answer, { params: { id }, body: { response: "accepted" } }),
  );
  const dispute = (): void => router.navigate(`/shifts/${shiftId}/dispute?change=${id}`);
  return (
    <>
      <Problem error={accept.error} />
      <Row gap="s" wrap>
        <Button
          grow
          label={t("corrections.accept")}
          busy={accept.isPending}
          onPress={accept.mutate}
        />
        <Button grow look="secondary" label={t("corrections.dispute")} onPress={dispute} />
      </Row>
    </>
  );
}
