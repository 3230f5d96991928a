export { ConsentScreen as default } from "../../features/location/consent-screen.tsx";
