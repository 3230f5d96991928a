import { reasonSchema } from "@staff-clock/core/typed-input";
import type { ReactNode } from "react";
import * as z from "zod";
import type { Api } from "../../api/api.ts";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { useGoBack } from "../../ui/screen.tsx";
import { useForm } from "../../ui/use-form.ts";
import { ReasonField } from "./reason-field.tsx";

const schema = z.object({ reason: reasonSchema });

interface Props {
  label: string;
  common?: string[];
  submitLabel: string;
  harmful?: boolean;
  send: (api: Api, reason: string) => Promise<unknown>;
}

export function ReasonForm({ label, common = [], submitLabel, harmful, send }: Props): ReactNode {
  const form = useForm({
    schema,
    start: { reason: "" },
    send: (api, { reason }) => send(api, reason),
    onDone: useGoBack(),
    guarded: true,
  });
  return (
    <>
      <ReasonField control={form.control} name="reason" label={label} common={common} />
      <Problem error={form.problem} />
      <Button
        look={harmful ? "harmful" : "primary"}
        label={submitLabel}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
