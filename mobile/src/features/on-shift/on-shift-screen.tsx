import { shiftsApi, type Shift } from "@staff-clock/core/api/shifts";
import { isDoubtful } from "@staff-clock/core/scan-table";
import { MINUTE_MS } from "@staff-clock/core/time";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { Avatar } from "../../ui/avatar.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { List } from "../../ui/list.tsx";
import { Pill } from "../../ui/pill.tsx";
import { Screen } from "../../ui/screen.tsx";
import { EmptyState } from "../../ui/states.tsx";
import { Text } from "../../ui/text.tsx";
import { useNow } from "../../ui/use-now.ts";
import { ElapsedMinutes, useStartLabel } from "../shifts/elapsed.tsx";
import { LeftAreaPill } from "../shifts/left-area-pill.tsx";
import { useMembership } from "../workplace/membership.ts";
import { SetUpGuide } from "./set-up-guide.tsx";

export function OnShiftScreen(): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const shifts = useRead(shiftsApi.listOpen, { id: workplace.id });
  const count = shifts.data?.length ?? 0;
  return (
    <Screen title={t("onShift.title")} subtitle={workplace.name} place="tab">
      <List
        query={shifts}
        items={shifts.data}
        keyOf={(shift) => shift.id}
        renderItem={(shift) => <OpenShiftRow shift={shift} />}
        header={
          <>
            <SetUpGuide />
            {count > 0 && (
              <Text variant="heading" color="accent">
                {t("onShift.count", { count })}
              </Text>
            )}
          </>
        }
        empty={
          <EmptyState
            icon="cafe-outline"
            title={t("onShift.empty")}
            hint={t("onShift.emptyHint")}
          />
        }
      />
    </Screen>
  );
}

function OpenShiftRow({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const start = useStartLabel(shift.startAt);
  const doubt = isDoubtful(shift, useNow(MINUTE_MS)) && (
    <Pill tone="attention" label={t("onShift.forgotten")} />
  );
  return (
    <ListRow
      leading={<Avatar name={shift.displayName} />}
      title={shift.displayName}
      detail={t("shifts.since", { start })}
      pills={shift.leftAreaAt ? <LeftAreaPill at={shift.leftAreaAt} /> : doubt}
      trailing={<ElapsedMinutes since={shift.startAt} />}
      onPress={() => router.navigate(`/shifts/${shift.id}`)}
    />
  );
}
