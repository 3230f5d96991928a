import { Tabs, type BottomTabNavigationOptions } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isManager, useMembership } from "../features/workplace/membership.ts";
import { Icon } from "../ui/icon.tsx";
import { FONTS, useColors } from "../ui/theme.ts";

const BAR_HEIGHT = 58;

type TabIcon = "cafe" | "people" | "document-text" | "time" | "calendar";

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const manages = isManager(useMembership());
  return (
    <Tabs screenOptions={useBarOptions()}>
      <Tabs.Protected guard={manages} redirectTo="clock">
        <Tabs.Screen name="index" options={tab(t("tabs.onShift"), "cafe")} />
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

function tab(title: string, icon: TabIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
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
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
    // Five labels share the width, and cannot grow.
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: BAR_HEIGHT + useSafeAreaInsets().bottom },
  };
}
