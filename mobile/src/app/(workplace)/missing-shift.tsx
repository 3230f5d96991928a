export { MissingShiftScreen as default } from "../../features/corrections/missing-shift-screen.tsx";
