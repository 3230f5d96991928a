import { tagsApi, type Tag } from "@staff-clock/core/api/tags";
import { leftToRight } from "@staff-clock/core/language";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../api/use-api.ts";
import { Problem } from "../../ui/banner.tsx";
import { IconButton } from "../../ui/button.tsx";
import { Column } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Pill } from "../../ui/pill.tsx";
import { Toggle } from "../../ui/toggle.tsx";

export function TagRow({ tag }: { tag: Tag }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, uid, label } = tag;
  const flip = useWrite((api, active: boolean) =>
    api.call(tagsApi.change, { params: { id }, body: { active } }),
  );
  const isOn = flip.isPending ? flip.variables : tag.active;
  const relabel = (): void =>
    router.navigate({ pathname: "/label-tag", params: { id, uid, label } });
  return (
    <Column gap="s">
      <ListRow
        title={label}
        detail={leftToRight(uid)}
        pills={!isOn && <Pill tone="neutral" label={t("tags.off")} />}
        trailing={
          <>
            <IconButton
              icon="create-outline"
              label={t("tags.relabel", { label })}
              onPress={relabel}
            />
            <Toggle label={t("tags.active", { label })} value={isOn} onChange={flip.mutate} />
          </>
        }
      />
      <Problem error={flip.error} />
    </Column>
  );
}
