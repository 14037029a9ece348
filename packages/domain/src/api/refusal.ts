import { z } from "zod";

export type RefusalStatus = 401 | 402 | 404 | 409 | 413 | 422 | 429 | 503;

/** What is wrong with each field, by its name. Rules return these for forms and server alike. */
export type FieldProblems = Record<string, string | undefined>;

export const errorReplySchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: "Error" });
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** A request that is turned down, in words that its sender can act on. */
export class Refusal extends Error {
  readonly status: RefusalStatus;
  readonly code: string;
  readonly fields: Record<string, string> | undefined;

  constructor(
    status: RefusalStatus,
    code: string,
    message: string,
    fields?: Record<string, string>,
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  toReply(): ErrorReply {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

export function notFound(what: string): Refusal {
  return new Refusal(404, "not_found", `There is no such ${what}.`);
}

export function orNotFound<Row>(row: Row | undefined, what: string): Row {
  if (row === undefined) throw notFound(what);
  return row;
}

export function signInRequired(): Refusal {
  return new Refusal(401, "unauthorized", "Sign in again to go on.");
}

export function conflict(code: string, message: string, field?: string): Refusal {
  return new Refusal(409, code, message, field ? { [field]: message } : undefined);
}

export function listProblems(problems: FieldProblems): [field: string, message: string][] {
  return Object.entries(problems).filter((entry): entry is [string, string] => !!entry[1]);
}

const MOST_PROBLEMS_TOLD = 20;

export function invalid(problems: FieldProblems): Refusal {
  const found = listProblems(problems).slice(0, MOST_PROBLEMS_TOLD);
  const message = found.map(([field, problem]) => `${field}: ${problem}`).join(" ");
  return new Refusal(422, "invalid", message, Object.fromEntries(found));
}

export function refuseProblems(problems: FieldProblems): void {
  if (listProblems(problems).length > 0) throw invalid(problems);
}

/** The first problem of each field. */
export function problemsOf(error: z.ZodError): FieldProblems {
  const problems: FieldProblems = {};
  for (const issue of error.issues) problems[issue.path.join(".") || "body"] ??= issue.message;
  return problems;
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw invalid(problemsOf(result.error));
  return result.data;
}
