import { zodResolver } from "@hookform/resolvers/zod";
import { Refusal } from "@staff-clock/core/refusals";
import { usePreventRemove } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type * as z from "zod";
import type { Api } from "../api/api.ts";
import { useWrite } from "../api/use-api.ts";
import { useExplain } from "../i18n/use-explain.ts";
import { useServices } from "../services-context.ts";

interface Options<Typed extends FieldValues, Clean, Reply> {
  schema: z.ZodType<Clean, Typed>;
  start: DefaultValues<NoInfer<Typed>>;
  send: (api: Api, values: Clean) => Promise<Reply>;
  onDone?: (reply: Reply) => void;
  /** Asks before the back button throws away what was typed. */
  guarded?: boolean;
}

export interface Form<Typed extends FieldValues, Clean> extends Pick<
  UseFormReturn<Typed, unknown, Clean>,
  "control" | "setValue"
> {
  submit: () => void;
  busy: boolean;
  /** A failure that no one field caused. */
  problem: Error | null;
}

/** A form that checks by the server's own schema, and keeps what was typed when sending fails. */
export function useForm<Typed extends FieldValues, Clean extends FieldValues, Reply>(
  options: Options<Typed, Clean, Reply>,
): Form<Typed, Clean> {
  const explain = useExplain();
  const write = useWrite(options.send);
  const { control, setValue, setError, getValues, handleSubmit, formState } = useHookForm<
    Typed,
    unknown,
    Clean
  >({
    resolver: zodResolver(options.schema),
    defaultValues: options.start,
  });
  useDiscardQuestion(Boolean(options.guarded) && formState.isDirty && !write.isSuccess);

  // In an effect, so that the question above is off before onDone leaves the screen.
  const finish = useEffectEvent((reply: Reply) => options.onDone?.(reply));
  useEffect(() => {
    if (write.isSuccess) finish(write.data);
  }, [write.isSuccess, write.data]);

  function fieldOf(error: Error | null): Path<Typed> | null {
    const isField = (name: string): name is Path<Typed> => name in getValues();
    const name = error instanceof Refusal ? error.details.field : undefined;
    return name && isField(name) ? name : null;
  }

  function onError(error: Error): void {
    const field = fieldOf(error);
    if (field) setError(field, { message: explain(error) });
  }

  function submit(): void {
    if (!write.isPending) void handleSubmit((values) => write.mutate(values, { onError }))();
  }

  const problem = fieldOf(write.error) ? null : write.error;
  return { control, setValue, submit, busy: write.isPending, problem };
}

function useDiscardQuestion(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const { dialogs } = useServices().device;
  const [isDiscarded, setDiscarded] = useState(false);

  async function askThen(leave: () => void): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      destructive: true,
    });
    if (!confirmed) return;
    setDiscarded(true);
    leave();
  }

  usePreventRemove(hasUnsavedChanges && !isDiscarded, ({ repeat }) => void askThen(repeat));
}
