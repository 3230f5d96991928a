export { WorkplaceLayout as default } from "../../navigation/workplace-layout.tsx";
