export { CategoryReportScreen as default } from "../../src/reports/category-report-screen.tsx";
