import { randomUUID } from "node:crypto";
import { orNotFound } from "@homesum/domain/api/refusal.ts";

/** One user's rows of one entity, keyed by id, in insertion order. */
export class Table extends Map {
  constructor(userId, entityName) {
    super();
    this.userId = userId;
    this.entityName = entityName;
  }

  listRows() {
    return [...this.values()];
  }

  /** Throws a 404 `Refusal` if `id` is unknown. */
  requireRow(id) {
    return orNotFound(this.get(id), this.entityName);
  }

  /** Inserts or replaces a row. Generates `id` if it is undefined. */
  saveRow({ id = randomUUID(), ...fields }) {
    const row = { ...fields, id, userId: this.userId };
    this.set(id, row);
    return row;
  }

  deleteRow(id) {
    this.delete(this.requireRow(id).id);
  }

  deleteWhere(predicate) {
    for (const row of this.listRows().filter(predicate)) this.delete(row.id);
  }

  updateWhere(predicate, getChanges) {
    for (const row of this.listRows().filter(predicate))
      this.saveRow({ ...row, ...getChanges(row) });
  }
}
