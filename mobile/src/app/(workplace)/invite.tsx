export { InviteScreen as default } from "../../features/staff/invite-screen.tsx";
