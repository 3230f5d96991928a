export { MemberScreen as default } from "../../../../features/staff/member-screen.tsx";
