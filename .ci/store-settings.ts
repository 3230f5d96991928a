/** Made-up values for all that a store build insists on. */
export const STORE_SETTINGS = {
  SERVER_URL: "https://clock.example.com",
  APP_ID: "com.example.check",
  EAS_PROJECT_ID: "00000000-0000-0000-0000-000000000000",
  GOOGLE_MAPS_ANDROID_KEY: "maps-key-for-this-check",
};
