import * as z from "zod";

export const minutesByRateSchema = z.object({
  regular: z.int(),
  overtime125: z.int(),
  overtime150: z.int(),
  rest150: z.int(),
  rest175: z.int(),
  rest200: z.int(),
});
export type MinutesByRate = z.infer<typeof minutesByRateSchema>;
export type Rate = keyof MinutesByRate;

export const RATES = minutesByRateSchema.keyof().options;

export function noMinutes(): MinutesByRate {
  return { regular: 0, overtime125: 0, overtime150: 0, rest150: 0, rest175: 0, rest200: 0 };
}

export function sumByRate(parts: { minutesByRate: MinutesByRate }[]): MinutesByRate {
  const total = noMinutes();
  for (const { minutesByRate } of parts) {
    for (const rate of RATES) total[rate] += minutesByRate[rate];
  }
  return total;
}

export function minutesAtAllRates(minutesByRate: MinutesByRate): number {
  return RATES.reduce((total, rate) => total + minutesByRate[rate], 0);
}
