export { CreateOrJoinScreen as default } from "../features/workplace/create-or-join-screen.tsx";
