export { ClockScreen as default } from "../../../features/clock/clock-screen.tsx";
