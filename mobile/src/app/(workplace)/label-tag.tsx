export { LabelTagScreen as default } from "../../features/tags/label-tag-screen.tsx";
