export { ArchivedAccountsScreen as default } from "../../../src/accounts/archived-accounts-screen.tsx";
