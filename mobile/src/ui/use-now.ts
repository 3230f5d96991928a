import { useCallback, useReducer } from "react";
import { useStore } from "zustand";
import { useServices } from "../services-context.ts";
import { useWhileInView } from "./use-while-in-view.ts";

/** The server's time, as near as the phone knows. Redraws its caller while the screen is in view. */
export function useNow(tickMs: number): Date {
  const { device, lastKnown } = useServices();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useStore(lastKnown.store);
  useWhileInView(
    useCallback(() => {
      tick();
      const stops = [device.clock.every(tickMs, tick), device.onForegroundChange(() => tick())];
      return () => stops.forEach((stop) => stop());
    }, [device, tickMs]),
  );
  return lastKnown.now();
}
