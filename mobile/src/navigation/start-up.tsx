import { SplashScreen } from "expo-router";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../services-context.ts";
import { Failure } from "../ui/states.tsx";
import { useAppFonts } from "../ui/use-app-fonts.ts";

/** Holds the screens back until the disk has been read, so a failed read never looks signed out. */
export function StartUp({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { device, load } = useServices();
  const hasFonts = useAppFonts();
  const [disk, setDisk] = useState<"reading" | "read" | "failed">("reading");

  const readDisk = useCallback(() => {
    load().then(
      () => setDisk("read"),
      () => setDisk("failed"),
    );
  }, [load]);

  useEffect(() => {
    readDisk();
    // The system may have started the app while the phone was still locked.
    return device.onForegroundChange(readDisk);
  }, [device, readDisk]);

  const isReady = hasFonts && disk !== "reading";
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (disk === "failed") return <Failure message={t("common.storageFailed")} onRetry={readDisk} />;
  return children;
}
