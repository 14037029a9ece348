import { z } from "zod";
import { endpoint } from "../api/endpoint.ts";

const NOT_A_TOKEN = "Use the token that the push service gave this device.";

const path = "/push-token";

export const alertEndpoints = {
  register: endpoint({
    method: "post",
    path,
    summary: "Send alerts to this device for as long as this session lasts",
    body: z.object({ token: z.string(NOT_A_TOKEN).regex(/^[!-~]{1,1024}$/, NOT_A_TOKEN) }),
  }),
  unregister: endpoint({ method: "delete", path, summary: "Send this device no more alerts" }),
};
