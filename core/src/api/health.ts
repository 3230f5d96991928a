import { emptyReply, type Endpoint } from "./endpoint.ts";

export const healthApi = {
  check: {
    method: "GET",
    url: "/health",
    schema: { summary: "200 while the database answers", response: { 200: emptyReply } },
  },
} satisfies Record<string, Endpoint>;
