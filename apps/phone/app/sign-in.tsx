export { SignInScreen as default } from "../src/sign-in/sign-in-screen.tsx";
