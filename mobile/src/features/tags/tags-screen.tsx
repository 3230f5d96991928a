import { tagsApi, type Tag } from "@staff-clock/core/api/tags";
import { Refusal } from "@staff-clock/core/refusals";
import { steadyUidSchema } from "@staff-clock/core/typed-input";
import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { List } from "../../ui/list.tsx";
import { Screen } from "../../ui/screen.tsx";
import { EmptyState } from "../../ui/states.tsx";
import { useMembership } from "../workplace/membership.ts";
import { ReaderState } from "./reader-state.tsx";
import { TagRow } from "./tag-row.tsx";
import { useTagReader } from "./use-tag-reader.ts";

export function TagsScreen(): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const tags = useRead(tagsApi.list, { id: workplace.id });
  return (
    <Screen
      title={t("tags.title")}
      subtitle={workplace.name}
      footer={<AddTag tags={tags.data ?? []} />}
    >
      <List
        query={tags}
        items={tags.data}
        keyOf={(tag) => tag.id}
        renderItem={(tag) => <TagRow tag={tag} />}
        empty={
          <EmptyState icon="radio-outline" title={t("tags.empty")} hint={t("tags.emptyHint")} />
        }
      />
    </Screen>
  );
}

function AddTag({ tags }: { tags: Tag[] }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const reader = useTagReader();
  const add = useMutation({ mutationFn: readNewTag });

  // The server checks both too. Checking here saves typing a label for nothing.
  async function readNewTag(): Promise<void> {
    const uid = await reader.read();
    if (!uid) return;
    if (tags.some((tag) => tag.uid === uid)) throw new Refusal("tag_duplicate");
    if (!steadyUidSchema.safeParse(uid).success) throw new Refusal("tag_unsuitable");
    const label = tags.length === 0 ? t("tags.firstLabel") : "";
    router.navigate({ pathname: "/label-tag", params: { uid, label } });
  }

  return (
    <>
      <ReaderState reader={reader} />
      <Problem error={add.error} />
      <Button icon="add" label={t("tags.add")} onPress={add.mutate} />
    </>
  );
}
