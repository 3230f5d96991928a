export { VoidShiftScreen as default } from "../../../../features/corrections/void-shift-screen.tsx";
