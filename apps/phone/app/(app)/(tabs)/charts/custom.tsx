export { CustomChartsScreen as default } from "../../../../src/custom-charts/custom-charts-screen.tsx";
