import { useColorScheme } from "react-native";

export const LIGHT = {
  paper: "#F6F1E7",
  card: "#FFFDF8",
  line: "#E3DACA",
  outline: "#8C8271",
  ink: "#25211B",
  neutral: "#655D50",
  neutralSoft: "#ECE5D6",
  accent: "#1B5E43",
  accentSoft: "#DCEBDF",
  attention: "#7F4E00",
  attentionSoft: "#FBE8C2",
  harm: "#A8281E",
  harmSoft: "#FAE0DA",
  scrim: "#25211B99",
  regular: "#2F7D5B",
  overtime125: "#C98A12",
  overtime150: "#A85418",
  rest150: "#3F8CC4",
  rest175: "#4B55B5",
  rest200: "#7B3E9D",
};

export type Colors = typeof LIGHT;

export const DARK: Colors = {
  paper: "#171512",
  card: "#24211C",
  line: "#39342C",
  outline: "#80776A",
  ink: "#F3EDE1",
  neutral: "#B5AC9C",
  neutralSoft: "#322E27",
  accent: "#7CCBA2",
  accentSoft: "#1E3A2D",
  attention: "#F2BC5E",
  attentionSoft: "#40300F",
  harm: "#F59A8F",
  harmSoft: "#47211C",
  scrim: "#000000B3",
  regular: "#5DB88B",
  overtime125: "#F2C55E",
  overtime150: "#E88B4A",
  rest150: "#74B9E8",
  rest175: "#8D95F0",
  rest200: "#C992E6",
};

/** Each tone has a colour for text and icons, and a soft one to put behind them. */
export type Tone = "neutral" | "accent" | "attention" | "harm";

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = { field: 12, card: 16, round: 999 };
export const MIN_TARGET = 48;
export const FONTS = {
  regular: "Rubik_400Regular",
  medium: "Rubik_500Medium",
  bold: "Rubik_700Bold",
};

export function useColors(): Colors {
  return useColorScheme() === "dark" ? DARK : LIGHT;
}
