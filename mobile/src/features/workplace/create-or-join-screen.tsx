import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconBadge } from "../../ui/icon.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { Text } from "../../ui/text.tsx";

export function CreateOrJoinScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("workplace.welcome")} place="home">
      <Scroll>
        <Text color="neutral">{t("workplace.whichAreYou")}</Text>
        <CreateOrJoin />
      </Scroll>
    </Screen>
  );
}

export function CreateOrJoin(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <ListRow
        leading={<IconBadge name="key-outline" />}
        title={t("workplace.join")}
        detail={t("workplace.joinHint")}
        onPress={() => router.navigate("/join")}
      />
      <ListRow
        leading={<IconBadge name="storefront-outline" />}
        title={t("workplace.create")}
        detail={t("workplace.createHint")}
        onPress={() => router.navigate("/create-workplace")}
      />
    </>
  );
}
