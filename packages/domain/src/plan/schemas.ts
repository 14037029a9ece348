import { z } from "zod";
import { endpoint } from "../api/endpoint.ts";
import { textField } from "../api/fields.ts";
import { profileSchema } from "../profile/schemas.ts";

export const planEndpoints = {
  claimEntitlement: endpoint({
    method: "post",
    path: "/billing/entitlement",
    summary: "Check a store's receipt, and set the plan from what the store says of it",
    body: z.object({ receipt: textField(200_000).min(1, "Send the store's receipt.") }),
    reply: profileSchema,
  }),
};
