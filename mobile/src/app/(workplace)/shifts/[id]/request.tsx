export { RequestCorrectionScreen as default } from "../../../../features/corrections/request-correction-screen.tsx";
