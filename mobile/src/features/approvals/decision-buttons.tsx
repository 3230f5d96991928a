import {
  requestsApi,
  timesIfApproved,
  type CorrectionRequest,
} from "@staff-clock/core/api/requests";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../api/use-api.ts";
import { Button } from "../../ui/button.tsx";
import { Row } from "../../ui/layout.tsx";

interface Props {
  request: CorrectionRequest;
  /** The screen shows a refusal, since these buttons vanish when another manager has decided. */
  onSettled: (error: Error | null) => void;
}

export function DecisionButtons({ request, onSettled }: Props): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = request;
  const approval = useWrite((api) =>
    api.call(requestsApi.decide, { params: { id }, body: { approve: true } }),
  );
  const approve = (): void => void approval.mutateAsync().then(() => onSettled(null), onSettled);
  const adjust = (): void => router.navigate(`/requests/${id}/adjust`);
  const isComplete = canBeApprovedAsItIs(request);
  return (
    <>
      {isComplete && (
        <Button
          icon="checkmark"
          label={t("approvals.approve")}
          busy={approval.isPending}
          onPress={approve}
        />
      )}
      <Row gap="s" wrap>
        {isComplete ? (
          <Button grow look="secondary" label={t("approvals.otherTimes")} onPress={adjust} />
        ) : (
          <Button grow label={t("approvals.complete")} onPress={adjust} />
        )}
        <Button
          grow
          look="secondary"
          label={t("approvals.reject")}
          onPress={() => router.navigate(`/requests/${id}/reject`)}
        />
      </Row>
    </>
  );
}

function canBeApprovedAsItIs(request: CorrectionRequest): boolean {
  const { startAt, endAt } = timesIfApproved(request);
  if (startAt && endAt) return startAt < endAt;
  return request.shiftId !== null;
}
