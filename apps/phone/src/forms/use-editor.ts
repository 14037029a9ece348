import { asFailure } from "@homesum/api-client/failure.ts";
import { Refusal } from "@homesum/domain/api/refusal.ts";
import { useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  useForm,
} from "react-hook-form";
import { describeFailure, translateRefusal } from "../shell/failure-words.ts";

type EditorOptions<Values, Request> = {
  initial: Values;
  /** Turns what is typed into a request, through the domain's schemas and rules, which throw a `Refusal`. */
  read: (values: Values) => Request;
  save: (request: Request) => Promise<unknown>;
  /** Removed from the server's field names, for a request that nests the form's fields. */
  fieldPrefix?: string;
};

export type FieldBinding<Value> = {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
};

export type Submission = {
  submit: () => Promise<void>;
  isSaving: boolean;
  /** Why saving failed, where no field is to blame. */
  failure: string | undefined;
};

export type Editor<Values> = Submission & {
  values: Values;
  /** Props for the control of one field. */
  field: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  change: (changes: Partial<Values>) => void;
  isDirty: boolean;
  submitCount: number;
};

/** Form state with validation by `read`, one `save` in flight at a time, and values kept on failure. */
export function useEditor<Values extends FieldValues, Request>({
  initial,
  read,
  save,
  fieldPrefix = "",
}: EditorOptions<Values, Request>): Editor<Values> {
  const [failure, setFailure] = useState<string>();
  const isBusy = useRef(false);

  /** Returns `problems` as field errors, and sets `failure` to the first that matches no field. */
  function assignProblems(problems: Record<string, string>): FieldErrors<Values> {
    const entries = Object.entries(problems).map(
      ([name, problem]) => [name.replace(fieldPrefix, ""), translateRefusal(problem)] as const,
    );
    setFailure(entries.find(([name]) => !(name in initial))?.[1]);
    return Object.fromEntries(
      entries.map(([name, message]) => [name, { type: "rule", message }]),
    ) as FieldErrors<Values>;
  }

  const [serverErrors, setServerErrors] = useState<FieldErrors<Values>>();
  const form = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    errors: serverErrors,
    resolver(values) {
      try {
        read(values);
        return { values, errors: {} };
      } catch (error) {
        if (error instanceof Refusal)
          return { values: {}, errors: assignProblems(error.fields ?? { form: error.message }) };
        throw error;
      }
    },
  });
  const values = form.watch();
  const { errors, isDirty, isSubmitting, isSubmitted, submitCount } = form.formState;

  async function submit(): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setFailure(undefined);
    try {
      await form.handleSubmit((typed) => save(read(typed)))();
    } catch (error) {
      const fields = asFailure(error)?.fields ?? {};
      if (Object.keys(fields).length > 0) setServerErrors(assignProblems(fields));
      else setFailure(describeFailure(error));
    }
    isBusy.current = false;
  }

  function change(changes: Partial<Values>): void {
    for (const [name, value] of Object.entries(changes))
      form.setValue(name as Path<Values>, value, { shouldDirty: true });
    setFailure(undefined);
    if (isSubmitted) void form.trigger();
  }

  return {
    values,
    change,
    submit,
    failure,
    isDirty,
    submitCount,
    isSaving: isSubmitting,
    field: (name) => ({
      value: values[name],
      onChange: (value) => change({ [name]: value } as FieldValues as Partial<Values>),
      error: errors[name]?.message as string | undefined,
    }),
  };
}
