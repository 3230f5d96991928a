export { EditShiftScreen as default } from "../../../../features/corrections/edit-shift-screen.tsx";
