import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { getExportRequest } from "@homesum/api-client/export.ts";
import { Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { serverForFile } from "../../../../test/support/server-for-file.ts";
import { forgetSession } from "../session/session.ts";
import { shareSheet } from "./share-sheet.ts";

vi.mock("@react-native-async-storage/async-storage", () => ({
  default: { setItem: vi.fn(), removeItem: vi.fn() },
}));
vi.mock("expo-sharing", () => ({ shareAsync: vi.fn() }));
vi.mock("expo-file-system", () => {
  class Entry {
    constructor(parent, name) {
      this.uri = join(parent.uri, name);
    }
    get exists() {
      return existsSync(this.uri);
    }
    create = () => mkdirSync(this.uri);
    delete = () => rmSync(this.uri, { recursive: true });
    static createDownloadTask = (url, file, options) => ({
      downloadAsync: async () => writeFile(file.uri, (await fetch(url, options)).body),
    });
  }
  return { Directory: Entry, File: Entry, Paths: {} };
});

const server = serverForFile();

beforeEach(() => {
  Paths.cache = { uri: mkdtempSync(join(tmpdir(), "homesum-cache-")) };
});
afterEach(() => rmSync(Paths.cache.uri, { recursive: true }));

/** Returns the path of the file that the share sheet received. */
async function shareExport(user, name) {
  const request = getExportRequest({ url: server.url }, user.token, "json");
  await shareSheet.shareRemoteFile({ ...request, name, mimeType: "application/json" });
  return shareAsync.mock.lastCall[0];
}

test("the share sheet receives the downloaded export", async () => {
  const user = await server.newUser();

  const sharedPath = await shareExport(user, "export.json");

  expect(readFileSync(sharedPath, "utf8")).toContain(user.email);
});

test("a second export deletes the first", async () => {
  const user = await server.newUser();
  const firstPath = await shareExport(user, "first.json");

  await shareExport(user, "second.json");

  expect(existsSync(firstPath)).toBe(false);
});

test("ending the session leaves no file in the cache directory", async () => {
  await shareExport(await server.newUser(), "export.json");

  await forgetSession({ secrets: { erase: vi.fn() }, fileShare: shareSheet });

  expect(readdirSync(Paths.cache.uri)).toEqual([]);
});
