export { ReplyScreen as default } from "../../../../features/corrections/dispute-screens.tsx";
