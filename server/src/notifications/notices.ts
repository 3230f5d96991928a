import type { Channel } from "@staff-clock/core/api/notifications";
import type { Language } from "@staff-clock/core/language";

export interface Blanks {
  /** Of the member whose shift it is. */
  name: string;
  date: string;
  time: string;
}

type Wording = (blanks: Blanks) => [title: string, body: string];

interface Notice extends Record<Language, Wording> {
  to: "employee" | "managers";
  channelId: Channel;
}

const TO_EMPLOYEE = { to: "employee", channelId: "changes" } as const;
const TO_MANAGERS = { to: "managers", channelId: "changes" } as const;

export const NOTICES = {
  request_made: {
    ...TO_MANAGERS,
    en: ({ name, date }) => ["New request", `${name} has a request about ${date}`],
    he: ({ name, date }) => ["בקשה חדשה", `בקשה של ${name} לגבי ${date}`],
  },
  edit_disputed: {
    ...TO_MANAGERS,
    en: ({ name, date }) => ["Edit disputed", `${name} disputes the change to ${date}`],
    he: ({ name, date }) => ["ערעור על שינוי", `ערעור של ${name} על המשמרת מ־${date}`],
  },
  request_approved: {
    ...TO_EMPLOYEE,
    en: ({ date }) => ["Request approved", `Your request about ${date} was approved`],
    he: ({ date }) => ["הבקשה אושרה", `הבקשה שלך לגבי ${date} אושרה`],
  },
  request_rejected: {
    ...TO_EMPLOYEE,
    en: ({ date }) => ["Request rejected", `See why your request about ${date} was rejected`],
    he: ({ date }) => ["הבקשה נדחתה", `הבקשה שלך לגבי ${date} נדחתה. הסיבה באפליקציה`],
  },
  shift_added: {
    ...TO_EMPLOYEE,
    en: ({ date }) => ["Shift added", `Accept or dispute the shift added on ${date}`],
    he: ({ date }) => ["נוספה משמרת", `נוספה לך משמרת ב־${date}. אפשר לאשר או לערער`],
  },
  shift_edited: {
    ...TO_EMPLOYEE,
    en: ({ date }) => ["Shift changed", `Accept or dispute the change to ${date}`],
    he: ({ date }) => ["המשמרת שונתה", `המשמרת שלך מ־${date} שונתה. אפשר לאשר או לערער`],
  },
  shift_closed: {
    ...TO_EMPLOYEE,
    en: ({ date }) => ["Shift closed", `Accept or dispute the exit time set for ${date}`],
    he: ({ date }) => ["המשמרת נסגרה", `נקבעה שעת יציאה ל־${date}. אפשר לאשר או לערער`],
  },
  shift_voided: {
    ...TO_EMPLOYEE,
    en: ({ date }) => ["Shift voided", `Your shift on ${date} no longer counts. Accept or dispute`],
    he: ({ date }) => ["המשמרת בוטלה", `המשמרת שלך מ־${date} בוטלה. אפשר לאשר או לערער`],
  },
  dispute_replied: {
    ...TO_EMPLOYEE,
    en: ({ date }) => ["Reply to your dispute", `A manager replied about ${date}`],
    he: ({ date }) => ["תשובה לערעור", `התקבלה תשובה לגבי המשמרת מ־${date}`],
  },
  pay_rules_changed: {
    ...TO_EMPLOYEE,
    en: ({ date }) => ["Pay rules changed", `The change applies to your hours from ${date}`],
    he: ({ date }) => ["כללי החישוב שונו", `השינוי חל על השעות שלך החל מ־${date}`],
  },
  left_area: {
    to: "managers",
    channelId: "reminders",
    en: ({ name, time }) => ["Shift still open", `${name} left the area at ${time}`],
    he: ({ name, time }) => ["משמרת עדיין פתוחה", `זוהתה יציאה של ${name} מהאזור ב־${time}`],
  },
  long_shift: {
    to: "managers",
    channelId: "reminders",
    en: ({ name, time }) => ["Open for 12 hours", `${name} has been on shift since ${time}`],
    he: ({ name, time }) => ["משמרת פתוחה 12 שעות", `המשמרת של ${name} פתוחה מאז ${time}`],
  },
  forgotten_exit: {
    to: "employee",
    channelId: "reminders",
    en: ({ time }) => [
      "Still on shift?",
      `You clocked in at ${time}. If you left, tap to say when`,
    ],
    he: ({ time }) => ["עדיין במשמרת?", `נכנסת ב־${time}. אם כבר יצאת, אפשר לעדכן כאן מתי`],
  },
} satisfies Record<string, Notice>;

export type NoticeKind = keyof typeof NOTICES;
