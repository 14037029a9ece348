// The build settings that the production entry point reads.
process.env.EXPO_PUBLIC_API_URL = "https://api.homesum.test";
process.env.EXPO_PUBLIC_APPLE_SIGN_IN = "true";
process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = "web-client";
process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = "ios-client";
