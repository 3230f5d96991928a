export { DisputeScreen as default } from "../../../../features/corrections/dispute-screens.tsx";
