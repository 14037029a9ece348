import { alertEndpoints } from "@homesum/domain/alerts/schemas.ts";
import { userRoute } from "../../http/route.ts";
import { registerDevice, unregisterDevice } from "./devices.ts";

export const alertRoutes = [
  userRoute(alertEndpoints.register, (scope, { body }, caller) =>
    registerDevice(scope, caller.token, body.token),
  ),
  userRoute(alertEndpoints.unregister, (scope, _request, caller) =>
    unregisterDevice(scope, caller.token),
  ),
];
