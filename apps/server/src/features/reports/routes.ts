import { reportEndpoints } from "@homesum/domain/reports/schemas.ts";
import { selectDays } from "@homesum/domain/reports/selection.ts";
import { userRoute } from "../../http/route.ts";
import { readReport } from "./report.ts";

export const reportRoutes = [
  userRoute(reportEndpoints.incomeExpense, (scope, { query }) =>
    readReport(scope, selectDays(query, scope.today)),
  ),
];
