import { useIsFocused, useRouter } from "expo-router";
import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  type ScrollViewInstance,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useServices } from "../services-context.ts";
import { IconButton } from "./button.tsx";
import { Column, Row } from "./layout.tsx";
import { Text } from "./text.tsx";
import { SPACE, useColors } from "./theme.ts";

interface Props {
  title: string;
  subtitle?: string;
  /** A tab and a home offer Settings. An inner screen offers a way back. */
  place?: "tab" | "home" | "inner" | "alone";
  /** At the far end of the header. */
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ place = "inner", footer, children, ...header }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isInView = useIsFocused();
  const frame = {
    backgroundColor: useColors().paper,
    paddingTop: insets.top,
    // The tab bar keeps clear of the home bar itself.
    paddingBottom: place === "tab" ? 0 : insets.bottom,
  };
  // Not collapsable, or each change of aria-hidden would rebuild the native views inside it.
  return (
    <Column fill collapsable={false} aria-hidden={!isInView} style={frame}>
      <Header {...header} place={place} />
      {/* On iOS the scroll view makes room for the keyboard by itself. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === "android"}
        behavior="padding"
        style={styles.body}
      >
        {children}
      </KeyboardAvoidingView>
      {footer ? (
        <Column gap="s" style={styles.footer}>
          {footer}
        </Column>
      ) : null}
    </Column>
  );
}

function Header({ title, subtitle, place, action }: Omit<Props, "children">): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  return (
    <Row gap="xs" style={[styles.header, place === "inner" && styles.innerHeader]}>
      {place === "inner" && (
        <IconButton icon="arrow-back" label={t("common.back")} onPress={goBack} />
      )}
      <Column fill style={place === "inner" && !action && styles.lastInHeader}>
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {action}
      {(place === "tab" || place === "home") && (
        <IconButton
          icon="settings-outline"
          label={t("settings.title")}
          onPress={() => router.navigate("/settings")}
        />
      )}
    </Row>
  );
}

interface ScrollProps {
  ref?: Ref<ScrollViewInstance>;
  refreshable?: boolean;
  children: ReactNode;
}

export function Scroll({ ref, refreshable, children }: ScrollProps): ReactNode {
  const pull = usePullToRefresh();
  return (
    <ScrollView
      ref={ref}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={refreshable ? <RefreshControl {...pull} /> : undefined}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { sync } = useServices();
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void sync().then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

/** A screen that a link opened may have nothing behind it. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingStart: SPACE.l, paddingEnd: SPACE.xs, paddingVertical: SPACE.s },
  innerHeader: { paddingStart: SPACE.xs },
  lastInHeader: { paddingEnd: SPACE.m },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.xs },
  footer: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
});
