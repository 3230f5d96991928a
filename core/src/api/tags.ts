import * as z from "zod";
import { nameSchema, steadyUidSchema } from "../typed-input.ts";
import { idParams, idSchema, type Endpoint } from "./endpoint.ts";

const tagSchema = z.object({
  id: idSchema,
  uid: z.string(),
  label: z.string(),
  active: z.boolean(),
});
export type Tag = z.infer<typeof tagSchema>;

export const tagsApi = {
  list: {
    method: "GET",
    url: "/workplaces/:id/tags",
    schema: {
      summary: "List the tags, oldest first",
      params: idParams,
      response: { 200: z.array(tagSchema) },
    },
  },
  register: {
    method: "POST",
    url: "/workplaces/:id/tags",
    schema: {
      summary: "Register a tag",
      params: idParams,
      body: z.object({ uid: steadyUidSchema, label: nameSchema }),
      response: { 200: tagSchema },
    },
  },
  change: {
    method: "PATCH",
    url: "/tags/:id",
    schema: {
      summary: "Relabel a tag, or switch it on or off",
      params: idParams,
      body: z.object({ label: nameSchema.optional(), active: z.boolean().optional() }),
      response: { 200: tagSchema },
    },
  },
} satisfies Record<string, Endpoint>;
