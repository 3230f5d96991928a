import type { FullReport } from "@staff-clock/core/api/reports";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Api } from "../../api/api.ts";
import { useServices } from "../../services-context.ts";
import { Announcement, Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { buildWorkbook } from "./workbook/build-workbook.ts";

interface Props {
  fetchReport: (api: Api) => Promise<FullReport>;
  look?: "primary" | "secondary";
}

/** Fetches the report afresh, so that the file is never made from an older copy on the phone. */
export function ExportButton({ fetchReport, look }: Props): ReactNode {
  const { t } = useTranslation();
  const { api, device, i18n, refresh } = useServices();
  const fetching = useMutation({
    mutationFn: () => fetchReport(api),
    onSuccess: () => void refresh(),
  });
  const sharing = useMutation({
    async mutationFn(report: FullReport) {
      // Building holds the thread, so the label that says so is drawn first.
      await new Promise(requestAnimationFrame);
      await device.sharing.shareFile(await buildWorkbook(report, i18n));
    },
  });

  function exportMonth(): void {
    sharing.reset();
    fetching.mutate(undefined, { onSuccess: (report) => sharing.mutate(report) });
  }

  const step = fetching.isPending ? t("report.fetching") : t("report.building");
  const busy = fetching.isPending || sharing.isPending;
  return (
    <>
      <Problem error={fetching.error} />
      {sharing.isError && <Announcement tone="harm" title={t("common.shareFailed")} />}
      <Button
        look={look}
        icon="share-outline"
        label={busy ? step : t("report.export")}
        busy={busy}
        onPress={exportMonth}
      />
    </>
  );
}
