import { z } from "zod";
import { endpoint } from "../api/endpoint.ts";

const catchUpSchema = z.object({
  /** How many transactions this call posted. */
  posted: z.int(),
  /** More was due than one call posts. The next call goes on from there. */
  more: z.boolean(),
});
export type CatchUp = z.infer<typeof catchUpSchema>;

export const catchUpEndpoint = endpoint({
  method: "post",
  path: "/catch-up",
  summary: "Post what is due, find subscriptions, and once a day write the snapshot and rank",
  reply: catchUpSchema,
});
