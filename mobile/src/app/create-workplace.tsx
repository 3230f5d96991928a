export { CreateWorkplaceScreen as default } from "../features/workplace/create-workplace-screen.tsx";
