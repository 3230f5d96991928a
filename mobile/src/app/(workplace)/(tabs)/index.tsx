export { OnShiftScreen as default } from "../../../features/on-shift/on-shift-screen.tsx";
