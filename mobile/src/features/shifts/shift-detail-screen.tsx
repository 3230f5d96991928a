import { shiftsApi } from "@staff-clock/core/api/shifts";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { QueryState } from "../../ui/states.tsx";
import { ShiftActions } from "./shift-actions.tsx";
import { ShiftLog } from "./shift-log.tsx";
import { TimesCard } from "./times-card.tsx";

export function ShiftDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(shiftsApi.get, { id });
  const shift = query.data;
  return (
    <Screen title={t("shifts.detail")} subtitle={shift?.displayName}>
      <Scroll refreshable>
        <QueryState query={query} />
        {shift && (
          <>
            <TimesCard shift={shift} />
            <ShiftActions shift={shift} />
            <ShiftLog shift={shift} />
          </>
        )}
      </Scroll>
    </Screen>
  );
}
