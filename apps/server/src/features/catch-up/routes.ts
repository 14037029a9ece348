import { catchUpEndpoint } from "@homesum/domain/catch-up/schemas.ts";
import { userRoute } from "../../http/route.ts";
import { catchUp } from "./catch-up.ts";

export const catchUpRoutes = [userRoute(catchUpEndpoint, catchUp)];
