export { MyShiftsScreen as default } from "../../../features/shifts/my-shifts-screen.tsx";
