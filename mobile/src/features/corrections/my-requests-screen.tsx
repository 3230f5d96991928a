import { dateToShow, requestsApi, type CorrectionRequest } from "@staff-clock/core/api/requests";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead, useWrite } from "../../api/use-api.ts";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Card, Row } from "../../ui/layout.tsx";
import { List } from "../../ui/list.tsx";
import { Screen } from "../../ui/screen.tsx";
import { EmptyState } from "../../ui/states.tsx";
import { Text } from "../../ui/text.tsx";
import { useFormat, useMembership } from "../workplace/membership.ts";
import { kindLabel } from "./request-kind.ts";
import { RequestState, RequestSummary } from "./request-summary.tsx";

export function MyRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, workplace } = useMembership();
  const requests = useRead(requestsApi.listOwn, { id });
  return (
    <Screen title={t("requests.mine")} subtitle={workplace.name}>
      <List
        query={requests}
        items={requests.data}
        keyOf={(request) => request.id}
        renderItem={(request) => <OwnRequest request={request} />}
        empty={
          <EmptyState
            icon="paper-plane-outline"
            title={t("requests.empty")}
            hint={t("requests.emptyHint")}
          />
        }
      />
    </Screen>
  );
}

function OwnRequest({ request }: { request: CorrectionRequest }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const { shiftId, decidedByName: name, decisionReason: words } = request;
  const params = { id: request.id };
  const withdraw = useWrite((api) => api.call(requestsApi.withdraw, { params }));
  const mayWithdraw = useMembership().status === "active" && request.state === "pending";
  return (
    <Card gap="xs">
      <Text variant="strong">{`${kindLabel(t, request)} · ${format.day(dateToShow(request))}`}</Text>
      <RequestSummary request={request} />
      <RequestState request={request} />
      {words ? <Text>{t("requests.decisionReason", { name, words })}</Text> : null}
      <Problem error={withdraw.error} />
      <Row gap="s" wrap>
        {shiftId ? (
          <Button
            grow
            look="quiet"
            label={t("shifts.detail")}
            onPress={() => router.navigate(`/shifts/${shiftId}`)}
          />
        ) : null}
        {mayWithdraw && (
          <Button
            grow
            look="quiet"
            label={t("requests.withdraw")}
            busy={withdraw.isPending}
            onPress={withdraw.mutate}
          />
        )}
      </Row>
    </Card>
  );
}
