import { z } from "zod";
import { endpoint } from "../api/endpoint.ts";
import { textField } from "../api/fields.ts";
import { profileSchema } from "../profile/schemas.ts";

export const IDENTITY_PROVIDERS = ["apple", "google"] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

/** The 409 on which the app has a code emailed, and repeats its request with `email` and `code`. */
export const EMAIL_CODE_NEEDED = "email_code_needed";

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

const identityProofSchema = codeAnswerSchema.partial().extend({
  idToken: textField(10_000).min(1),
  nonce: textField(200)
    .min(1)
    .describe("A random text. Give the provider its SHA-256, in lower-case hex, as the nonce."),
});
export type IdentityProof = z.infer<typeof identityProofSchema>;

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
  apple: endpoint({
    method: "post",
    path: "/auth/apple",
    summary: "Trade Apple's identity token for a session",
    body: identityProofSchema.extend({ authorizationCode: textField(1000).nullish() }),
    reply: sessionSchema,
  }),
  google: endpoint({
    method: "post",
    path: "/auth/google",
    summary: "Trade Google's ID token for a session",
    body: identityProofSchema,
    reply: sessionSchema,
  }),
  signOut: endpoint({ method: "post", path: "/auth/sign-out", summary: "Revoke this session" }),
};
