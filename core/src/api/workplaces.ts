import * as z from "zod";
import { refusedAs } from "../refusals.ts";
import { nameSchema } from "../typed-input.ts";
import { idParams, idSchema, newIdSchema, type Endpoint } from "./endpoint.ts";

export const AREA_RADIUS_M = 150;

const OFF_THE_MAP = refusedAs("location_invalid");
const pointSchema = z.object({
  lat: z.number(OFF_THE_MAP).min(-90, OFF_THE_MAP).max(90, OFF_THE_MAP),
  lng: z.number(OFF_THE_MAP).min(-180, OFF_THE_MAP).max(180, OFF_THE_MAP),
});
export type Point = z.infer<typeof pointSchema>;

export const workplaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  ...pointSchema.shape,
  radiusM: z.number(),
  timezone: z.string(),
});
export type Workplace = z.infer<typeof workplaceSchema>;

const newWorkplaceSchema = z.object({
  id: newIdSchema,
  name: nameSchema,
  managerName: nameSchema,
  ...pointSchema.shape,
});
export type NewWorkplace = z.infer<typeof newWorkplaceSchema>;

const setUpSchema = z.object({ tag: z.boolean(), invite: z.boolean(), scan: z.boolean() });
export type SetUp = z.infer<typeof setUpSchema>;

export const workplacesApi = {
  create: {
    method: "POST",
    url: "/workplaces",
    schema: {
      summary: "Create a workplace and become its manager",
      body: newWorkplaceSchema,
      response: { 200: workplaceSchema },
    },
  },
  getSetUp: {
    method: "GET",
    url: "/workplaces/:id/set-up",
    schema: {
      summary: "Which of a new workplace's first steps are done",
      params: idParams,
      response: { 200: setUpSchema },
    },
  },
} satisfies Record<string, Endpoint>;
