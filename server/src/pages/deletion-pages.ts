import type { Language } from "@staff-clock/core/language";
import { DELETION_WORDS } from "@staff-clock/core/typed-input";
import { escape } from "es-toolkit";
import { DELETION_TEXTS } from "./deletion-texts.ts";
import type { Page } from "./page.ts";

export const DELETION_PATH = "/delete-account";
export const DELETION_CONFIRM_PATH = `${DELETION_PATH}/confirm`;

/** What is in the form, as it was typed. */
export interface Typed {
  email: string;
  code: string;
  confirmation: string;
}

export function askForAddress(
  language: Language,
  typed: Pick<Typed, "email">,
  problem?: string,
): Page {
  const texts = DELETION_TEXTS[language];
  const content = `
    <p>${texts.erased}</p>
    <p>${texts.kept}</p>
    <form method="post" action="${DELETION_PATH}?lang=${language}">
      ${field(texts.email, "email", typed.email, 'dir="ltr" inputmode="email" autocomplete="email"')}
      ${alert(language, problem)}
      <button>${texts.sendCode}</button>
    </form>`;
  return pageOf(language, content);
}

export function askForCode(language: Language, typed: Typed, problem?: string): Page {
  const texts = DELETION_TEXTS[language];
  const confirmation = `${texts.confirmation} ${DELETION_WORDS[language]}`;
  const content = `
    <p>${texts.codeSent} <bdi>${escape(typed.email)}</bdi></p>
    <form method="post" action="${DELETION_CONFIRM_PATH}?lang=${language}">
      <input type="hidden" name="email" value="${escape(typed.email)}">
      ${field(texts.code, "code", typed.code, 'dir="ltr" inputmode="numeric" autocomplete="one-time-code"')}
      ${field(confirmation, "confirmation", typed.confirmation, 'autocomplete="off"')}
      ${alert(language, problem)}
      <button>${texts.deleteNow}</button>
    </form>
    <p><a href="${DELETION_PATH}?lang=${language}">${texts.startOver}</a></p>`;
  return pageOf(language, content);
}

export function sayDeleted(language: Language): Page {
  return pageOf(language, `<p role="status">${DELETION_TEXTS[language].done}</p>`);
}

function pageOf(language: Language, content: string): Page {
  return { path: DELETION_PATH, title: DELETION_TEXTS[language].title, content };
}

function field(label: string, name: string, value: string, attributes: string): string {
  return `<label>${label}<input name="${name}" value="${escape(value)}" ${attributes} required></label>`;
}

function alert(language: Language, problem?: string): string {
  const messages: Record<string, string> = DELETION_TEXTS[language].problems;
  return problem ? `<p role="alert">${messages[problem] ?? messages.other}</p>` : "";
}
