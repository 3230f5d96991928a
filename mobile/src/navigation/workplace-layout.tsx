import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { LiveUpdates } from "../features/on-shift/live-updates.ts";
import {
  isManager,
  MembershipContext,
  useChosenMembership,
} from "../features/workplace/membership.ts";

export function WorkplaceLayout(): ReactNode {
  const membership = useChosenMembership();
  if (!membership) return null;

  return (
    <MembershipContext value={membership}>
      {isManager(membership) && <LiveUpdates workplaceId={membership.workplace.id} />}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={isManager(membership)} redirectTo="(tabs)">
          <Stack.Screen name="tags" />
          <Stack.Screen name="label-tag" />
          <Stack.Screen name="invite" />
          <Stack.Screen name="members/[id]/index" />
        </Stack.Protected>
      </Stack>
    </MembershipContext>
  );
}
