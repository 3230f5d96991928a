export { RootLayout as default } from "../navigation/root-layout.tsx";
export { ErrorBoundary } from "../navigation/error-boundary.tsx";
