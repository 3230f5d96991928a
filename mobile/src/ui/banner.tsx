import { useRouter } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useExplain } from "../i18n/use-explain.ts";
import { Icon, type IconName } from "./icon.tsx";
import { Column, Row } from "./layout.tsx";
import { Text } from "./text.tsx";
import { RADIUS, SPACE, useColors, type Tone } from "./theme.ts";
import { Touchable } from "./touchable.tsx";

interface Props {
  tone: Tone;
  icon?: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void } | null;
}

export function Banner({ tone, icon = "alert-circle", title, detail, action }: Props): ReactNode {
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <Row style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <Column fill>
        <Text variant="strong" color={tone === "neutral" ? "ink" : tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="ink">
            {detail}
          </Text>
        ) : null}
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="strong" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

/** A banner about something that just happened, which a screen reader speaks at once. */
export function Announcement(props: Props): ReactNode {
  useAnnouncement([props.title, props.detail].filter(Boolean).join(". "));
  return <Banner {...props} />;
}

type LinkProps = Required<Pick<Props, "tone" | "icon" | "title">> & { href: string };

/** A one-line banner that opens a screen. */
export function LinkBanner({ tone, icon, title, href }: LinkProps): ReactNode {
  const router = useRouter();
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <Touchable
      aria-label={title}
      onPress={() => router.navigate(href)}
      style={[styles.link, { backgroundColor }]}
    >
      <Row>
        <Icon name={icon} color={tone} />
        <Column fill>
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        </Column>
        <Icon name="chevron-forward" color={tone} size={16} />
      </Row>
    </Touchable>
  );
}

export function Problem({
  error,
  onDismiss,
}: {
  error: unknown;
  onDismiss?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const explain = useExplain();
  const action = onDismiss && { label: t("common.dismiss"), onPress: onDismiss };
  return error ? <Announcement tone="harm" title={explain(error)} action={action} /> : null;
}

export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

const styles = StyleSheet.create({
  banner: { alignItems: "flex-start", padding: SPACE.m, borderRadius: RADIUS.field },
  link: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, borderRadius: RADIUS.field },
  action: { alignSelf: "flex-start", marginTop: -SPACE.xs, marginBottom: -SPACE.m },
  actionLabel: { textDecorationLine: "underline" },
});
