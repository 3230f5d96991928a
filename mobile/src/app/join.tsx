export { JoinScreen as default } from "../features/workplace/join-screen.tsx";
