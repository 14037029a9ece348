import { alertEndpoints } from "@homesum/domain/alerts/schemas.ts";
import { defineUserRoute } from "../route.ts";

export const alertRoutes = [
  defineUserRoute(alertEndpoints.register, ({ session }, { body }) => {
    session.pushToken = body.token;
  }),
  defineUserRoute(alertEndpoints.unregister, ({ session }) => {
    session.pushToken = null;
  }),
];
