import { z } from "zod";
import { endpoint } from "../api/endpoint.ts";
import { profileSchema } from "../profile/schemas.ts";

export const IDENTITY_PROVIDERS = ["apple", "google"] as const;

const NOT_AN_ADDRESS = "Enter an email address, such as name@example.com.";

export const emailField = z
  .string(NOT_AN_ADDRESS)
  .trim()
  .toLowerCase()
  .max(254, { error: NOT_AN_ADDRESS, abort: true })
  .regex(z.regexes.email, NOT_AN_ADDRESS);

const NOT_A_CODE = "Enter the 6 digits from the email.";

export const codeRequestSchema = z.object({ email: emailField });

export const codeAnswerSchema = codeRequestSchema.extend({
  code: z
    .string(NOT_A_CODE)
    .overwrite((typed) => typed.replace(/[\s-]/g, ""))
    .regex(/^\d{6}$/, NOT_A_CODE),
});

const sessionSchema = z
  .object({ token: z.string(), profile: profileSchema })
  .meta({ id: "Session" });
export type Session = z.infer<typeof sessionSchema>;

export const signInEndpoints = {
  sendCode: endpoint({
    method: "post",
    path: "/auth/code",
    summary: "Email a one-time code",
    body: codeRequestSchema,
  }),
  verifyCode: endpoint({
    method: "post",
    path: "/auth/verify",
    summary: "Trade an emailed code for a session",
    body: codeAnswerSchema,
    reply: sessionSchema,
  }),
  signOut: endpoint({ method: "post", path: "/auth/sign-out", summary: "Revoke this session" }),
};
