import { type DestinationStream, type Level, type Logger, pino } from "pino";

/** Structured lines. Log a failure as `{ err }`, which leaves out what it may quote. */
export function newLogger(level: Level = "info", destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: withoutValues } }, destination);
}

export function rootCause(error: Error): Error {
  const inner: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return inner instanceof Error ? rootCause(inner) : error;
}

/** A database error's message quotes the query's values, and those are users' notes and amounts. */
function withoutValues(error: Error): object {
  const cause: Error & { code?: string; constraint_name?: string } = rootCause(error);
  return {
    type: cause.name,
    code: cause.code,
    constraint: cause.constraint_name,
    stack: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).*/gm),
  };
}
