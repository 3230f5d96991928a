import { SplashScreen, useRouter, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useServices } from "../services-context.ts";
import { Button } from "../ui/button.tsx";
import { EmptyState } from "../ui/states.tsx";
import { AppFrame } from "./app-frame.tsx";

/** Takes the root layout's place, and so has none of its providers. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { i18n } = useServices();
  const router = useRouter();
  useEffect(() => SplashScreen.hide(), []);

  // Home, since the screen that failed would most likely fail again.
  function goHome(): void {
    router.replace("/");
    void retry();
  }

  return (
    <I18nextProvider i18n={i18n}>
      <AppFrame>
        <EmptyState
          icon="construct-outline"
          title={i18n.t("crash.title")}
          hint={i18n.t("crash.hint")}
        >
          <Button label={i18n.t("crash.goHome")} onPress={goHome} />
        </EmptyState>
      </AppFrame>
    </I18nextProvider>
  );
}
