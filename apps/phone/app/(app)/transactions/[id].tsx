export { EditTransactionScreen as default } from "../../../src/transaction-form/transaction-screens.tsx";
