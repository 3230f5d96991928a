import type { Language } from "@staff-clock/core/language";
import { escape } from "es-toolkit";

/** Who runs this server, for the public pages. */
export interface Operator {
  name: string;
  contact: string;
}

export interface Page {
  path: string;
  title: string;
  /** HTML. Whatever in it was typed by a user or set by the operator must be escaped. */
  content: string;
}

const FRAMES = {
  he: { direction: "rtl", runBy: "שעון נוכחות מופעל על ידי", other: "en", otherName: "English" },
  en: { direction: "ltr", runBy: "Staff Clock is run by", other: "he", otherName: "עברית" },
};

const STYLE = `
  :root { color-scheme: light dark; --accent: light-dark(#1b5e43, #7ccba2); }
  body { max-width: 36rem; margin: auto; padding: 1rem; font: 1.05rem/1.5 system-ui, sans-serif;
    background: light-dark(#f6f1e7, #171512); overflow-wrap: anywhere; }
  h2 { margin-bottom: 0; font-size: 1.15rem; }
  a { color: var(--accent); }
  form, label { display: grid; gap: 0.5rem; }
  input, button { min-height: 3rem; padding: 0 0.75rem; border: 1px solid gray; border-radius: 12px; font: inherit; }
  button { margin-top: 0.5rem; border: 0; background: var(--accent); color: Canvas; }
  [role="alert"] { color: light-dark(#a8281e, #f59a8f); font-weight: bold; }
  footer { margin-top: 2rem; border-top: 1px solid gray; }`;

export function renderPage(
  { path, title, content }: Page,
  language: Language,
  operator: Operator,
): string {
  const { direction, runBy, other, otherName } = FRAMES[language];
  return `<!doctype html>
<html lang="${language}" dir="${direction}">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${STYLE}</style>
  <nav><a href="${path}?lang=${other}" lang="${other}">${otherName}</a></nav>
  <main><h1>${title}</h1>${content}</main>
  <footer>
    <p>${runBy} <bdi>${escape(operator.name)}</bdi><br><bdi>${escape(operator.contact)}</bdi></p>
  </footer>
</html>`;
}
