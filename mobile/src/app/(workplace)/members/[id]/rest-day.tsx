export { RestDayScreen as default } from "../../../../features/pay-rules/rest-day-screen.tsx";
