const en = {
  title: "Delete your account",
  erased: "Your sign-in, e-mail address and notification settings are erased for good.",
  kept: "Your shifts, with your name on them, stay with your employer for 7 years, as labour law requires. You will no longer be able to see them, so export them from the app first if you want a copy.",
  email: "E-mail address",
  sendCode: "Send code",
  codeSent: "We sent a 6-digit code to",
  code: "Code",
  confirmation: "To confirm, type",
  deleteNow: "Delete my account",
  startOver: "Ask for a new code",
  done: "Done. There is no longer an account with this address.",
  problems: {
    email_invalid: "Enter an e-mail address, like dana@example.com.",
    code_malformed: "Enter the 6 digits from the e-mail.",
    code_invalid: "Code invalid or expired",
    not_confirmed: "Type the word exactly as shown.",
    last_manager:
      "You are the only manager of a workplace that still has staff. In the app, make someone else a manager first.",
    other: "That didn't work. Try again later.",
  },
};

const he: typeof en = {
  title: "מחיקת החשבון",
  erased: "החשבון, כתובת האימייל והגדרות ההתראות שלך יימחקו לצמיתות.",
  kept: "המשמרות שלך, עם השם שלך, נשמרות אצל מקום העבודה 7 שנים, כנדרש בדיני העבודה. לא תהיה לך עוד גישה אליהן, ולכן כדאי לייצא אותן מהאפליקציה קודם.",
  email: "כתובת אימייל",
  sendCode: "שליחת קוד",
  codeSent: "שלחנו קוד בן 6 ספרות אל",
  code: "קוד",
  confirmation: "לאישור יש להקליד",
  deleteNow: "מחיקת החשבון שלי",
  startOver: "בקשת קוד חדש",
  done: "בוצע. אין עוד חשבון עם הכתובת הזו.",
  problems: {
    email_invalid: "יש להזין כתובת אימייל, למשל dana@example.com",
    code_malformed: "יש להזין את 6 הספרות מהאימייל.",
    code_invalid: "הקוד שגוי או שפג תוקפו",
    not_confirmed: "יש להקליד את המילה בדיוק כפי שהיא מופיעה.",
    last_manager:
      "יש מקום עבודה עם צוות פעיל שמנוהל רק על ידך. קודם יש להעביר את הניהול, דרך האפליקציה.",
    other: "הפעולה לא הצליחה. אפשר לנסות שוב מאוחר יותר.",
  },
};

export const DELETION_TEXTS = { en, he };
