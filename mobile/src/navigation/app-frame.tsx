import { DefaultTheme, LocaleProvider, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useDirection } from "../i18n/use-direction.ts";
import { Column } from "../ui/layout.tsx";
import { useColors } from "../ui/theme.ts";

/** Sets the direction with a style, since I18nManager needs a reload and can loop for ever. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const direction = useDirection();
  const { paper, card, line, ink, accent } = useColors();
  const colors = { background: paper, card, border: line, text: ink, primary: accent };
  return (
    <LocaleProvider direction={direction}>
      <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, ...colors } }}>
        <StatusBar />
        <Column fill style={{ direction, backgroundColor: paper }}>
          {children}
        </Column>
      </ThemeProvider>
    </LocaleProvider>
  );
}
