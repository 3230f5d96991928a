import parseAddresses from "nodemailer/lib/addressparser";
import * as z from "zod";
import type { Operator } from "./pages/page.ts";

const MIN_SECRET_LENGTH = 32;
const DEFAULT_PORT = 3000;
const MAX_PORT = 65_535;

const NOT_ADDRESSES = "must list IP addresses or ranges";
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], NOT_ADDRESSES);

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" }),
  SESSION_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" }),
  MAIL_FROM: z.string().regex(/\S@\S/, "must hold an e-mail address"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(MAX_PORT).default(DEFAULT_PORT),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxySchema))
    .optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one line that names every missing or bad setting, and shows none of their values. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = withoutBlanks(environment);
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name} ${message}` : `${name} is missing`;
  });
  throw new Error(problems.join("; "));
}

function withoutBlanks(environment: NodeJS.ProcessEnv): Record<string, string> {
  const given: Record<string, string> = {};
  for (const [name, value = ""] of Object.entries(environment)) {
    if (value.trim() !== "") given[name] = value.trim();
  }
  return given;
}

/** Unless it is set, the operator is whoever the mail comes from. */
export function operatorIn({ OPERATOR_NAME, OPERATOR_CONTACT, MAIL_FROM }: Settings): Operator {
  const [sender] = parseAddresses(MAIL_FROM, { flatten: true });
  const contact = OPERATOR_CONTACT ?? sender?.address ?? MAIL_FROM;
  return { name: OPERATOR_NAME ?? (sender?.name || contact), contact };
}
