export { WasLeavingScreen as default } from "../../../../features/corrections/was-leaving-screen.tsx";
