import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../features/workplace/membership.ts";
import { useServices } from "../services-context.ts";
import { QueryState } from "../ui/states.tsx";
import { AppFrame } from "./app-frame.tsx";
import { StartUp } from "./start-up.tsx";
import { useStayInSync } from "./use-stay-in-sync.ts";

export function RootLayout(): ReactNode {
  const { i18n, queryClient } = useServices();
  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <AppFrame>
          <StartUp>
            <Screens />
          </StartUp>
        </AppFrame>
      </QueryClientProvider>
    </I18nextProvider>
  );
}

function Screens(): ReactNode {
  const isSignedIn = useStore(useServices().session.store) !== null;
  const account = useAccount();
  useStayInSync(isSignedIn);
  if (isSignedIn && !account.data) return <QueryState query={account} />;

  const home = homeFor(isSignedIn, account.data?.memberships.length ?? 0);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {["(workplace)", "welcome", "sign-in"].map((name) => (
        <Stack.Protected key={name} guard={name === home} redirectTo={home}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
      <Stack.Protected guard={!isSignedIn} redirectTo={home}>
        <Stack.Screen name="enter-code" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn} redirectTo={home}>
        <Stack.Screen name="create-workplace" />
        <Stack.Screen name="join" />
        <Stack.Screen name="settings" />
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
    </Stack>
  );
}

function homeFor(isSignedIn: boolean, workplaceCount: number): string {
  if (!isSignedIn) return "sign-in";
  return workplaceCount > 0 ? "(workplace)" : "welcome";
}
