import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { ServicesContext } from "./services-context.ts";
import type { Services } from "./services.ts";

const routes = require.context("./app");

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
