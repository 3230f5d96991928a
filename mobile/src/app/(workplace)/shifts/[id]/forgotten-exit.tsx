export { ForgottenExitScreen as default } from "../../../../features/corrections/forgotten-exit-screen.tsx";
