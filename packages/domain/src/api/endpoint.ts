import { z } from "zod";

/** One route of the API. The server validates with it, the client is typed by it. */
export type Endpoint = {
  method: "get" | "post" | "patch" | "delete";
  /** May hold one parameter, `:id`. */
  path: string;
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without one or `fileTypes`, the route answers 204. */
  reply?: z.ZodType;
  /** The media types of the file that it answers with. */
  fileTypes?: readonly string[];
  /** Answers 201 in place of 200. */
  creates?: boolean;
};

type IdPart<E extends Endpoint> = E["path"] extends `${string}:id${string}`
  ? { id: string }
  : unknown;

/** What a caller hands in. */
export type RequestOf<E extends Endpoint> = IdPart<E> &
  (E extends { query: z.ZodType } ? { query: z.input<E["query"]> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.input<E["body"]> } : unknown);

/** The same request after validation. */
export type ParsedRequestOf<E extends Endpoint> = IdPart<E> &
  (E extends { query: z.ZodType } ? { query: z.output<E["query"]> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.output<E["body"]> } : unknown);

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E["reply"]>
  : z.output<z.ZodVoid>;

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

/** The five routes that every collection of a user's own rows has. */
export function collectionEndpoints<
  const Path extends string,
  Entity extends z.ZodType,
  Draft extends z.ZodType,
  Changes extends z.ZodType,
>(path: Path, noun: string, schemas: { entity: Entity; draft: Draft; changes: Changes }) {
  const one = `${path}/:id` as const;
  const reply = schemas.entity;
  return {
    list: endpoint({ method: "get", path, summary: `List every ${noun}`, reply: listOf(reply) }),
    read: endpoint({ method: "get", path: one, summary: `Read one ${noun}`, reply }),
    create: endpoint({
      method: "post",
      path,
      summary: `Create one ${noun}; repeating its id writes nothing`,
      body: schemas.draft,
      reply,
      creates: true,
    }),
    update: endpoint({
      method: "patch",
      path: one,
      summary: `Change the named fields of one ${noun}`,
      body: schemas.changes,
      reply,
    }),
    remove: endpoint({ method: "delete", path: one, summary: `Delete one ${noun}` }),
  };
}
