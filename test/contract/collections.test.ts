import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { buildErrorReply, describeContract } from "./backends.ts";
import { COLLECTIONS } from "./drafts.ts";

describeContract((api) => {
  describe.each(Object.entries(COLLECTIONS))("/%s", (collection, { buildDraft, changes }) => {
    const path = `/${collection}`;
    let user, draft, createReply, rowPath;

    async function listIds(client) {
      return (await client.get(path)).items.map(({ id }) => id);
    }

    beforeEach(async () => {
      user = await api.newUser();
      draft = { id: randomUUID(), ...buildDraft(await user.addAccount("EUR", "100")) };
      rowPath = `${path}/${draft.id}`;
      createReply = await user.send("POST", path, draft);
    });

    test("POST returns 201 with the row and its owner", () => {
      expect(createReply).toMatchObject({ status: 201, body: { ...draft, userId: user.id } });
    });

    test("GET by id returns the created row", async () => {
      expect(await user.get(rowPath)).toEqual(createReply.body);
    });

    test("GET lists the created row", async () => {
      expect((await user.get(path)).items).toContainEqual(createReply.body);
    });

    test("PATCH changes only the given fields", async () => {
      await user.patch(rowPath, changes);
      expect(await user.get(rowPath)).toMatchObject({ ...draft, ...changes });
    });

    test("DELETE removes the row", async () => {
      expect(await user.send("DELETE", rowPath)).toMatchObject({ status: 204, body: "" });
      expect(await listIds(user)).not.toContain(draft.id);
    });

    test("a repeated POST returns the stored row and adds none", async () => {
      const idsBefore = await listIds(user);
      expect(await user.post(path, draft)).toEqual(createReply.body);
      expect(await listIds(user)).toEqual(idsBefore);
    });

    test("a repeated id with other values returns 409", async () => {
      const reply = await user.send("POST", path, { ...draft, ...changes });
      expect(reply).toMatchObject(buildErrorReply(409, "id_taken"));
    });

    test("another user's list omits the row", async () => {
      expect(await listIds(await api.newUser())).not.toContain(draft.id);
    });
  });
});
