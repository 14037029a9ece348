import { randomUUID } from "node:crypto";
import { STARTER_CATEGORIES } from "@homesum/domain/categories/starters.ts";
import { beforeEach, describe, expect, test } from "vitest";
import { readSignInCode } from "../support/mailbox.ts";
import { TODAY } from "../support/test-server.ts";
import { buildErrorReply, describeContract } from "./backends.ts";

describeContract((api) => {
  describe("sign-in", () => {
    let email;

    beforeEach(() => {
      email = `${randomUUID()}@example.com`;
    });

    async function requestCode() {
      await api.anonymous.post("/auth/code", { email });
      return readSignInCode(api.mailbox, email);
    }

    function buildProof({ vouchesForEmail }) {
      return {
        idToken: JSON.stringify({ subject: email, email, vouchesForEmail }),
        nonce: "nonce",
      };
    }

    test("an emailed code creates a free profile with no primary currency", async () => {
      const session = await api.anonymous.post("/auth/verify", {
        email,
        code: await requestCode(),
      });
      expect(session).toMatchObject({
        token: expect.any(String),
        profile: { email, primaryCurrency: null, timeZone: "UTC", isPro: false, proUntil: null },
      });
    });

    test("a known email signs in to its existing profile", async () => {
      const user = await api.newUser({ email });
      const session = await api.anonymous.post("/auth/verify", {
        email,
        code: await requestCode(),
      });
      expect(session.profile.id).toBe(user.id);
    });

    test("a used code returns 401 with an error for the code field", async () => {
      const body = { email, code: await requestCode() };
      await api.anonymous.post("/auth/verify", body);
      expect(await api.anonymous.send("POST", "/auth/verify", body)).toMatchObject(
        buildErrorReply(401, "wrong_code", {
          code: expect.stringContaining("wrong or has expired"),
        }),
      );
    });

    describe.each(["/auth/apple", "/auth/google"])("POST %s", (path) => {
      test("signs in with a verified email", async () => {
        const session = await api.anonymous.post(path, buildProof({ vouchesForEmail: true }));
        expect(session.profile.email).toBe(email);
      });

      test("returns 409 for an unverified email", async () => {
        const reply = await api.anonymous.send(
          "POST",
          path,
          buildProof({ vouchesForEmail: false }),
        );
        expect(reply).toMatchObject(buildErrorReply(409, "email_code_needed"));
      });

      test("accepts an unverified email together with an emailed code", async () => {
        const body = {
          ...buildProof({ vouchesForEmail: false }),
          email,
          code: await requestCode(),
        };
        expect((await api.anonymous.post(path, body)).profile.email).toBe(email);
      });

      test("returns 401 for a rejected token", async () => {
        const reply = await api.anonymous.send("POST", path, { idToken: "null", nonce: "nonce" });
        expect(reply).toMatchObject(buildErrorReply(401, "invalid_id_token"));
      });
    });
  });

  describe("signed in", () => {
    let user;

    beforeEach(async () => {
      user = await api.newUser();
    });

    test("a new profile has the starter categories in alphabetical order", async () => {
      const { items } = await user.get("/categories");
      expect(items.map(({ name }) => name)).toEqual(
        STARTER_CATEGORIES.map(({ name }) => name).sort(),
      );
    });

    test("primaryCurrency sets the currency of the total", async () => {
      await user.patch("/profile", { primaryCurrency: "JPY" });
      expect(await user.get("/net-worth")).toMatchObject({ currency: "JPY", total: "0" });
    });

    test("timeZone sets the current date", async () => {
      await user.patch("/profile", { timeZone: "Pacific/Auckland" });
      expect((await user.get("/net-worth")).date).toBe("2027-01-08");
    });

    test("signing out revokes the session", async () => {
      await user.post("/auth/sign-out");
      expect((await user.send("GET", "/profile")).status).toBe(401);
    });

    test("deleting the profile revokes the session", async () => {
      await user.delete("/profile");
      expect((await user.send("GET", "/profile")).status).toBe(401);
    });

    test("deleting the profile deletes its rows", async () => {
      await user.addAccount("EUR");
      await user.delete("/profile");
      const recreatedUser = await api.newUser({ email: user.email });
      expect((await recreatedUser.get("/accounts")).items).toEqual([]);
    });

    test.each(["POST", "DELETE"])("%s /push-token returns 204", async (method) => {
      expect((await user.send(method, "/push-token", { token: randomUUID() })).status).toBe(204);
    });

    test("a repeated suggestion is stored once", async () => {
      const draft = { id: randomUUID(), text: "A widget" };
      await user.post("/suggestions", draft);
      await user.post("/suggestions", draft);
      expect((await user.get("/export")).suggestions).toMatchObject([draft]);
    });

    test("the JSON export contains the profile and its rows", async () => {
      const account = await user.addAccount("EUR", "100");
      await user.add("expense", account, "14.99", TODAY);
      expect(await user.get("/export?format=json")).toMatchObject({
        profile: { email: user.email },
        accounts: [{ id: account.id, openingBalance: "100" }],
        transactions: [{ accountId: account.id, amount: "14.99", date: TODAY }],
      });
    });
  });
});
