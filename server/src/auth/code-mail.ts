import type { Language } from "@staff-clock/core/language";
import type { Mail } from "./mailer.ts";
import { CODE_LIFE_MINUTES } from "./sign-in-codes.ts";

export function codeMail(to: string, code: string, language: Language): Mail {
  if (language === "he") {
    const lines = [
      `קוד ההתחברות שלך לשעון הנוכחות: ${code}`,
      `הקוד תקף ${CODE_LIFE_MINUTES} דקות. אם לא ביקשת אותו, אפשר להתעלם מההודעה.`,
    ];
    return { to, subject: `קוד ההתחברות שלך: ${code}`, text: lines.join("\n\n") };
  }
  const lines = [
    `Your Staff Clock sign-in code: ${code}`,
    `It works for ${CODE_LIFE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  ];
  return { to, subject: `Your sign-in code: ${code}`, text: lines.join("\n\n") };
}
