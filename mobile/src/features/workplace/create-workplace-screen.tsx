import { workplacesApi, type Point } from "@staff-clock/core/api/workplaces";
import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useServices } from "../../services-context.ts";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { Field, TextField } from "../../ui/text-field.tsx";
import { useForm } from "../../ui/use-form.ts";
import { AreaPicker } from "./area-picker.tsx";
import { enterWorkplace } from "./membership.ts";

export function CreateWorkplaceScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const [id] = useState(services.device.randomId);
  const { control, submit, busy, problem } = useForm({
    schema: workplacesApi.create.schema.body,
    start: { name: "", managerName: "", lat: undefined, lng: undefined },
    async send(api, body) {
      await api.call(workplacesApi.create, { body: { ...body, id } });
      await enterWorkplace(services, id);
    },
    onDone() {
      router.dismissTo("/");
      router.push("/tags");
    },
    guarded: true,
  });
  const lat = useController({ control, name: "lat" });
  const lng = useController({ control, name: "lng" });
  const pin = lat.fieldState.isDirty ? { lat: lat.field.value, lng: lng.field.value } : null;

  function movePin(point: Point): void {
    lat.field.onChange(point.lat);
    lng.field.onChange(point.lng);
  }

  return (
    <Screen title={t("workplace.create")}>
      <Scroll>
        <TextField control={control} name="name" label={t("workplace.name")} />
        <TextField
          control={control}
          name="managerName"
          label={t("workplace.yourName")}
          autoComplete="name"
          autoCapitalize="words"
        />
        <Field label={t("workplace.where")} error={lat.fieldState.error?.message}>
          <AreaPicker pin={pin} onMovePin={movePin} />
        </Field>
        <Problem error={problem} />
        <Button label={t("workplace.createNow")} busy={busy} onPress={submit} />
      </Scroll>
    </Screen>
  );
}
