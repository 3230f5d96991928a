import { tagsApi } from "@staff-clock/core/api/tags";
import { leftToRight } from "@staff-clock/core/language";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Screen, Scroll, useGoBack } from "../../ui/screen.tsx";
import { TextField } from "../../ui/text-field.tsx";
import { useForm } from "../../ui/use-form.ts";
import { useMembership } from "../workplace/membership.ts";

/** Registers a tag that was just read or, given its id, relabels one. */
export function LabelTagScreen(): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const {
    id,
    uid,
    label = "",
  } = useLocalSearchParams<{ id?: string; uid: string; label?: string }>();
  const form = useForm({
    schema: tagsApi.register.schema.body.pick({ label: true }),
    start: { label },
    send(api, body) {
      if (id) return api.call(tagsApi.change, { params: { id }, body });
      return api.call(tagsApi.register, { params: { id: workplace.id }, body: { ...body, uid } });
    },
    onDone: useGoBack(),
  });
  return (
    <Screen title={id ? t("tags.rename") : t("tags.new")} subtitle={leftToRight(uid)}>
      <Scroll>
        <TextField
          control={form.control}
          name="label"
          label={t("tags.label")}
          placeholder={t("tags.labelExample")}
          autoFocus
          selectTextOnFocus
          onSubmitEditing={form.submit}
        />
        <Problem error={form.problem} />
        <Button label={t("tags.save")} busy={form.busy} onPress={form.submit} />
      </Scroll>
    </Screen>
  );
}
