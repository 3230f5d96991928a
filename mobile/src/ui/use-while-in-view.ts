import { useIsFocused } from "expo-router";
import { useEffect, type EffectCallback } from "react";

/**
 * Runs a memoised effect while its screen is in view. The router's own useFocusEffect sometimes
 * never runs on a screen that was reached by a redirect, as Clock is.
 */
export function useWhileInView(effect: EffectCallback): void {
  const isInView = useIsFocused();
  useEffect(() => (isInView ? effect() : undefined), [isInView, effect]);
}
