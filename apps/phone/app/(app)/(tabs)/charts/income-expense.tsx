export { IncomeExpenseScreen as default } from "../../../../src/reports/income-expense-screen.tsx";
