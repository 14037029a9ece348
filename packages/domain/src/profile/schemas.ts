import { z } from "zod";
import { endpoint } from "../api/endpoint.ts";
import { currencyField, idField, instantField } from "../api/fields.ts";

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const profileSchema = z
  .object({
    id: idField,
    email: z.string(),
    /** Null until the user has chosen one. Figures are in USD until then. */
    primaryCurrency: currencyField.nullable(),
    timeZone: z.string(),
    isPro: z.boolean(),
    /** When the paid plan ends. Null on the free plan, and on a paid plan with no end. */
    proUntil: instantField.nullable(),
    createdAt: instantField,
  })
  .meta({ id: "Profile" });
export type Profile = z.infer<typeof profileSchema>;

const profileChangesSchema = z
  .object({
    primaryCurrency: currencyField,
    timeZone: z.string().refine(isTimeZone, "Use an IANA time zone, such as Europe/Lisbon."),
  })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

const path = "/profile";

export const profileEndpoints = {
  read: endpoint({ method: "get", path, summary: "Read the profile", reply: profileSchema }),
  update: endpoint({
    method: "patch",
    path,
    summary: "Change the primary currency or the time zone",
    body: profileChangesSchema,
    reply: profileSchema,
  }),
  remove: endpoint({ method: "delete", path, summary: "Delete the profile and all of its data" }),
};
