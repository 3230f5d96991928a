import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type * as z from "zod";
import type { Api } from "../../api/api.ts";
import { useServices } from "../../services-context.ts";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { useGoBack } from "../../ui/screen.tsx";
import { useForm } from "../../ui/use-form.ts";
import { commonReasons } from "./common-reasons.ts";
import { ReasonField } from "./reason-field.tsx";
import { TimesFields, type TimesFieldsProps } from "./times-fields.tsx";
import { timesSchema, type CheckedTimes, type PickedTimes } from "./times-schema.ts";

interface Props<End> extends TimesFieldsProps {
  times: PickedTimes;
  end: z.ZodType<End, Date | null>;
  /** Requires a reason, and offers this list of common ones. */
  reasons?: "edit" | "request";
  submitLabel: string;
  send: (api: Api, times: CheckedTimes<End>) => Promise<unknown>;
}

/** Every screen that takes shift times takes them through this form. */
export function TimesForm<End extends Date | null>(props: Props<End>): ReactNode {
  const { times, end, reasons, submitLabel, send, ...fields } = props;
  const { t } = useTranslation();
  const { control, problem, busy, submit } = useForm({
    schema: timesSchema(end, reasons !== undefined, useServices().lastKnown.now),
    start: { startAt: times.startAt, endAt: times.endAt, reason: "" },
    send,
    onDone: useGoBack(),
    guarded: true,
  });
  return (
    <>
      <TimesFields control={control} {...fields} />
      {reasons && (
        <ReasonField
          control={control}
          name="reason"
          label={t("reasons.label")}
          common={commonReasons(t, reasons)}
        />
      )}
      <Problem error={problem} />
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </>
  );
}
