export { ManageMemberScreen as default } from "../../../../features/staff/manage-member-screen.tsx";
