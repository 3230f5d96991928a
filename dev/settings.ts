import * as z from "zod";

const settingsSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().default(3000),
  PREVIEW_PORT: z.coerce.number().default(8081),
  DEV_DATABASE: z.string().default("staff_clock_dev"),
});

export const settings = settingsSchema.parse(process.env);
