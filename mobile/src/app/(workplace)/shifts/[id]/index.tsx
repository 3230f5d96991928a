export { ShiftDetailScreen as default } from "../../../../features/shifts/shift-detail-screen.tsx";
