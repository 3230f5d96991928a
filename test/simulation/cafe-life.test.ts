import { MINUTE_MS } from "@staff-clock/core/time";
import { range } from "es-toolkit";
import { aServer } from "../support/server.ts";
import { findFault, STEPS_A_SEED } from "./life.ts";
import { aTally } from "./tally.ts";

// To repeat one seed: STEPS=1 FIRST_SEED=17 npm run simulate
const steps = Number(process.env.STEPS ?? 2 * STEPS_A_SEED);
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const seeds = range(firstSeed, firstSeed + Math.ceil(steps / STEPS_A_SEED));

test(
  `the promises hold through weeks of café life, with seeds ${firstSeed} to ${seeds.at(-1)}`,
  async () => {
    const server = await aServer();
    const tally = aTally();

    const faults = [];
    for (const seed of seeds) faults.push(await findFault(server, seed, tally.count));

    if (process.env.STEPS) tally.print();
    expect(faults.filter(Boolean)).toEqual([]);
  },
  seeds.length * MINUTE_MS,
);
