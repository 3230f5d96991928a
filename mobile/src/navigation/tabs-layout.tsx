import { Tabs, type BottomTabNavigationOptions } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useApprovalCount } from "../features/approvals/approval-items.ts";
import { isManager, useMembership } from "../features/workplace/membership.ts";
import { Icon } from "../ui/icon.tsx";
import { FONTS, useColors } from "../ui/theme.ts";

const BAR_HEIGHT = 58;

type TabIcon = "cafe" | "checkmark-circle" | "people" | "document-text" | "time" | "calendar";

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const manages = isManager(useMembership());
  const approvalCount = useApprovalCount();
  return (
    <Tabs screenOptions={useBarOptions()}>
      <Tabs.Protected guard={manages} redirectTo="clock">
        <Tabs.Screen name="index" options={tab(t("tabs.onShift"), "cafe")} />
        <Tabs.Screen
          name="approvals"
          options={tab(t("approvals.title"), "checkmark-circle", approvalCount)}
        />
        <Tabs.Screen name="staff" options={tab(t("staff.title"), "people")} />
        <Tabs.Screen name="report" options={tab(t("tabs.report"), "document-text")} />
      </Tabs.Protected>
      <Tabs.Screen name="clock" options={tab(t("clock.title"), "time")} />
      <Tabs.Protected guard={!manages} redirectTo="index">
        <Tabs.Screen name="my-shifts" options={tab(t("shifts.mine"), "calendar")} />
      </Tabs.Protected>
    </Tabs>
  );
}

function tab(title: string, icon: TabIcon, count = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: count || undefined,
    tabBarAccessibilityLabel: count ? `${title}, ${count}` : title,
    tabBarIcon: ({ focused }) =>
      focused ? <Icon name={icon} color="accent" /> : <Icon name={`${icon}-outline`} />,
  };
}

function useBarOptions(): BottomTabNavigationOptions {
  const colors = useColors();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.neutral,
    tabBarBadgeStyle: {
      end: -8,
      backgroundColor: colors.attention,
      color: colors.card,
      fontFamily: FONTS.medium,
    },
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
    // Five labels share the width, and cannot grow.
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: BAR_HEIGHT + useSafeAreaInsets().bottom },
  };
}
