import formBody from "@fastify/formbody";
import helmet from "@fastify/helmet";
import { PRIVACY_PATH } from "@staff-clock/core/api/account";
import { languageSchema, type Language } from "@staff-clock/core/language";
import { parseOrRefuse } from "@staff-clock/core/refusals";
import { deletionWordSchema, emailSchema, signInCodeSchema } from "@staff-clock/core/typed-input";
import type { FastifyError, FastifyReply } from "fastify";
import * as z from "zod";
import { deleteAccount } from "../account/delete-account.ts";
import { requestCode } from "../auth/request-code.ts";
import { LIMIT_PER_IP_ADDRESS } from "../auth/routes.ts";
import { spendCode } from "../auth/verify-code.ts";
import type { Server } from "../http/create-http-server.ts";
import { describeError } from "../http/reply-to-error.ts";
import type { Services } from "../services.ts";
import {
  askForAddress,
  askForCode,
  DELETION_CONFIRM_PATH,
  DELETION_PATH,
  sayDeleted,
  type Typed,
} from "./deletion-pages.ts";
import { renderPage, type Operator, type Page } from "./page.ts";
import { privacyPage } from "./privacy-page.ts";

const text = z.string().default("");
const querystring = z.object({ lang: languageSchema.catch("he") });
const READING = { schema: { hide: true, querystring }, config: { access: "anyone" } } as const;
const POSTING = {
  schema: { ...READING.schema, body: z.object({ email: text, code: text, confirmation: text }) },
  config: { ...READING.config, rateLimit: LIMIT_PER_IP_ADDRESS },
};

/** The pages that the app stores require. A plugin, so that only these routes take form posts. */
export async function publicPages(
  server: Server,
  { services, operator }: { services: Services; operator: Operator },
): Promise<void> {
  await server.register(formBody);
  await server.register(helmet);

  function show(reply: FastifyReply, language: Language, page: Page): FastifyReply {
    const html = renderPage(page, language, operator);
    return reply.type("text/html; charset=utf-8").send(html);
  }

  server.get(PRIVACY_PATH, READING, ({ query: { lang } }, reply) =>
    show(reply, lang, privacyPage(lang)),
  );
  server.get(DELETION_PATH, READING, ({ query: { lang } }, reply) =>
    show(reply, lang, askForAddress(lang, { email: "" })),
  );
  server.post(DELETION_PATH, POSTING, async ({ query: { lang }, body }, reply) => {
    const problem = await problemWith(sendCode(services, body, lang), reply);
    return show(reply, lang, problem ? askForAddress(lang, body, problem) : askForCode(lang, body));
  });
  server.post(DELETION_CONFIRM_PATH, POSTING, async ({ query: { lang }, body }, reply) => {
    const problem = await problemWith(deleteByCode(services, body), reply);
    // The code was right, and is now spent.
    if (problem === "last_manager") return show(reply, lang, askForAddress(lang, body, problem));
    return show(reply, lang, problem ? askForCode(lang, body, problem) : sayDeleted(lang));
  });
}

async function sendCode(services: Services, typed: Typed, language: Language): Promise<void> {
  await requestCode(services, { email: parseOrRefuse(emailSchema, typed.email), language });
}

async function deleteByCode(services: Services, typed: Typed): Promise<void> {
  const email = parseOrRefuse(emailSchema, typed.email);
  const code = parseOrRefuse(signInCodeSchema, typed.code);
  parseOrRefuse(deletionWordSchema, typed.confirmation);
  await spendCode(services, { email, code });

  const { db } = services;
  const user = await db
    .selectFrom("users")
    .select("id")
    .where("email", "=", email)
    .executeTakeFirst();
  if (user) await deleteAccount(db, user.id);
}

/** The code of whatever stopped the action. A person gets their form back, and not JSON. */
async function problemWith(action: Promise<void>, reply: FastifyReply): Promise<string | null> {
  return action.then(
    () => null,
    (error: FastifyError) => describeError(error, reply).code,
  );
}
