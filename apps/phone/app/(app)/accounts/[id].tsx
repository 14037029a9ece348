export { AccountScreen as default } from "../../../src/accounts/account-screen.tsx";
