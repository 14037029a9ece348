export { NewTransactionScreen as default } from "../../../src/transaction-form/transaction-screens.tsx";
