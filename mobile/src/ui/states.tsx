import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useExplain } from "../i18n/use-explain.ts";
import { Banner } from "./banner.tsx";
import { Button } from "./button.tsx";
import { IconBadge, type IconName } from "./icon.tsx";
import { Column } from "./layout.tsx";
import { Text } from "./text.tsx";
import { SPACE, useColors } from "./theme.ts";

/** Loading, failed, or showing an older reply. Nothing while the query is up to date. */
export function QueryState({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const explain = useExplain();
  const retry = (): void => void query.refetch();

  if (query.data === undefined) {
    if (!query.isError || query.isFetching) return <Loading />;
    return <Failure message={explain(query.error)} onRetry={retry} />;
  }
  if (!query.isError) return null;
  const action = { label: t("common.retry"), onPress: retry };
  return (
    <Banner tone="neutral" icon="cloud-offline" title={t("common.outOfDate")} action={action} />
  );
}

export function Loading(): ReactNode {
  const { t } = useTranslation();
  const { accent } = useColors();
  return (
    <Column style={styles.centre}>
      <ActivityIndicator size="large" color={accent} aria-label={t("common.loading")} />
    </Column>
  );
}

export function Failure({ message, onRetry }: { message: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="cloud-offline-outline" title={message}>
      <Button look="secondary" label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyProps): ReactNode {
  return (
    <Column gap="m" style={styles.centre}>
      <IconBadge name={icon} size={72} />
      <Text variant="heading" centered>
        {title}
      </Text>
      {hint ? (
        <Text color="neutral" centered>
          {hint}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.xl },
});
