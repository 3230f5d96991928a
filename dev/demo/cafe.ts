// The demo café. Its people are made up.

export const DEMO_CAFE = { name: "קפה נונה", managerName: "מאיה כהן", lat: 32.0809, lng: 34.7806 };
export const DEMO_MANAGER_EMAIL = "maya@example.com";

export const DEMO_DOOR_TAG = { uid: "04A22B1A5C6E80", label: "דלת ראשית" };

export type Mishap = "claims_exit" | "requests_correction" | "is_edited" | "disputes_edit";

export interface DemoEmployee {
  name: string;
  email: string;
  /** Sunday is 0. */
  weekdays: number[];
  startsAt: string;
  hours: number;
  /** Befalls one of their recent shifts. */
  mishap?: Mishap;
}

export const DEMO_STAFF: DemoEmployee[] = [
  {
    name: "דנה לוי",
    email: "dana@example.com",
    weekdays: [0, 1, 3, 4, 5],
    startsAt: "07:00",
    hours: 7.5,
    mishap: "is_edited",
  },
  {
    name: "עומר ביטון",
    email: "omer@example.com",
    weekdays: [0, 2, 3, 4, 6],
    startsAt: "16:00",
    hours: 8.5,
    mishap: "claims_exit",
  },
  {
    name: "יוסף חדאד",
    email: "yusef@example.com",
    weekdays: [0, 1, 2, 3, 4],
    startsAt: "06:30",
    hours: 9.5,
    mishap: "requests_correction",
  },
  {
    name: "נועה אברהם",
    email: "noa@example.com",
    weekdays: [1, 2, 5],
    startsAt: "09:00",
    hours: 6,
    mishap: "disputes_edit",
  },
  {
    name: "Sasha Petrov",
    email: "sasha@example.com",
    weekdays: [0, 1, 4, 6],
    startsAt: "12:00",
    hours: 8,
  },
  {
    name: "תמר בן־דוד רוזנצווייג",
    email: "tamar@example.com",
    weekdays: [2, 4],
    startsAt: "17:00",
    hours: 5,
  },
];
