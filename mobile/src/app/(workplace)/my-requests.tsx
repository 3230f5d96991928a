export { MyRequestsScreen as default } from "../../features/corrections/my-requests-screen.tsx";
