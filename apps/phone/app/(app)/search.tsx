export { SearchScreen as default } from "../../src/transaction-list/search-screen.tsx";
