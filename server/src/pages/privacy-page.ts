import { PRIVACY_PATH } from "@staff-clock/core/api/account";
import type { Language } from "@staff-clock/core/language";
import { DELETION_PATH } from "./deletion-pages.ts";
import type { Page } from "./page.ts";

const TEXTS = {
  en: {
    title: "Privacy notice",
    deletionLink: "Delete your account",
    sections: {
      "What is stored":
        "Your e-mail address, to sign you in. Your name at each workplace, with any payroll number and weekly rest day that your manager sets. Your scans, shifts, requests and answers. Your phone's notification token and language.",
      Why: "Your employer must keep a record of your working hours, and pays you by it. The law does not oblige you to use the app: a manager can record your hours for you.",
      Location:
        "Only if you allow it, and only during an open shift, your phone watches a 150 m circle around the workplace, in the background too. Only the time at which you left is stored. Your position and route never leave your phone.",
      "Who sees it":
        "You, and your workplace's managers, who give a monthly report of hours to their accountant. Managers do not see your e-mail address. Sign-in codes pass through a mail provider, and notifications through Expo and Apple or Google. The map that a manager sees comes from Apple or Google. There are no adverts and no analytics.",
      "For how long":
        "Attendance records are kept for 7 years, as labour law requires, and then erased. Your address and notification token are erased when you delete your account.",
      "Your rights":
        "You can read and export your records in the app, ask for a correction and dispute any change. For anything else, write to the contact below.",
    },
  },
  he: {
    title: "הודעת פרטיות",
    deletionLink: "מחיקת החשבון",
    sections: {
      "מה נשמר":
        "כתובת האימייל שלך, לצורך התחברות. השם שלך בכל מקום עבודה, ומספר העובד ויום המנוחה אם ההנהלה הגדירה אותם. הסריקות, המשמרות, הבקשות והתגובות שלך. מזהה ההתראות והשפה של הטלפון.",
      "לשם מה":
        "מקום העבודה חייב לנהל רישום של שעות העבודה, ומשלם את השכר לפיו. אין חובה חוקית להשתמש באפליקציה: ההנהלה יכולה לרשום את השעות במקומך.",
      מיקום:
        "רק באישורך, ורק בזמן משמרת פתוחה, הטלפון בודק, גם ברקע, אם יצאת ממעגל של 150 מטר סביב מקום העבודה. נשמרת רק השעה שבה יצאת ממנו. המיקום והמסלול שלך לא יוצאים מהטלפון.",
      "מי רואה את המידע":
        "המידע גלוי לך ולהנהלת מקום העבודה, שמעבירה דוח שעות חודשי להנהלת החשבונות. כתובת האימייל שלך לא גלויה להנהלה. קודי ההתחברות עוברים דרך ספק דואר, וההתראות דרך Expo ודרך Apple או Google. המפה שמוצגת להנהלה מגיעה מ־Apple או מ־Google. אין פרסומות ואין כלי מעקב.",
      "לכמה זמן":
        "רישומי הנוכחות נשמרים 7 שנים, כנדרש בדיני העבודה, ואז נמחקים. הכתובת ומזהה ההתראות נמחקים עם מחיקת החשבון.",
      "הזכויות שלך":
        "באפליקציה אפשר לעיין ברישומים, לייצא אותם, לבקש תיקון ולערער על כל שינוי. בכל עניין אחר אפשר לפנות לכתובת שלמטה.",
    },
  },
};

export function privacyPage(language: Language): Page {
  const { title, sections, deletionLink } = TEXTS[language];
  const parts = Object.entries(sections).map(
    ([heading, text]) => `<h2>${heading}</h2><p>${text}</p>`,
  );
  const link = `<p><a href="${DELETION_PATH}?lang=${language}">${deletionLink}</a></p>`;
  return { path: PRIVACY_PATH, title, content: parts.join("") + link };
}
