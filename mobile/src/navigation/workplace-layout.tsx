import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useNotifications } from "../features/notifications/use-notifications.ts";
import { LiveUpdates } from "../features/on-shift/live-updates.ts";
import {
  isManager,
  MembershipContext,
  useChosenMembership,
} from "../features/workplace/membership.ts";

const MANAGER_SCREENS = [
  "tags",
  "label-tag",
  "invite",
  "pay-rules",
  "members/[id]/index",
  "members/[id]/manage",
  "members/[id]/rest-day",
  "members/[id]/add-shift",
  "shifts/[id]/edit",
  "shifts/[id]/void",
  "shifts/[id]/reply",
  "requests/[id]/adjust",
  "requests/[id]/reject",
];

export function WorkplaceLayout(): ReactNode {
  const membership = useChosenMembership();
  useNotifications();
  if (!membership) return null;

  return (
    <MembershipContext value={membership}>
      {isManager(membership) && <LiveUpdates workplaceId={membership.workplace.id} />}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={isManager(membership)} redirectTo="(tabs)">
          {MANAGER_SCREENS.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      </Stack>
    </MembershipContext>
  );
}
