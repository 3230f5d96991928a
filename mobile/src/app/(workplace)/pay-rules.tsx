export { PayRulesScreen as default } from "../../features/pay-rules/pay-rules-screen.tsx";
