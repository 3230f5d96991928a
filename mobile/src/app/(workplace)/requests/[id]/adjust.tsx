export { AdjustRequestScreen as default } from "../../../../features/approvals/decision-screens.tsx";
