export { NetWorthChartScreen as default } from "../../../../src/net-worth-chart/net-worth-chart-screen.tsx";
