export { RejectRequestScreen as default } from "../../../../features/approvals/decision-screens.tsx";
