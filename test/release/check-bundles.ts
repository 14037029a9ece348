import assert from "node:assert/strict";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { DEMO_EMAIL } from "@homesum/dev/server/demo-profile.ts";
import { runExpo } from "@homesum/dev/server/expo-cli.ts";

const APP_DIRECTORY = fileURLToPath(new URL("../../apps/phone", import.meta.url));
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, "dist");
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|bench)\//;
const FORBIDDEN_STRINGS = [DEMO_EMAIL, "stand-in"];

await exportBundles();
for (const platform of ["ios", "android"]) checkBundle(platform);

async function exportBundles() {
  // Without bytecode the bundle is searchable text, and the export also runs on Arm.
  const expo = runExpo(
    ["export", "--no-bytecode", "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
    {
      cwd: APP_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: "https://api.example.com" },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  const [exitCode] = await once(expo, "exit");
  assert.equal(exitCode, 0, `expo export exited with code ${exitCode}`);
}

function readOutputFile(relativePath) {
  return readFileSync(join(OUTPUT_DIRECTORY, relativePath), "utf8");
}

function checkBundle(platform) {
  const bundlePath = JSON.parse(readOutputFile("metadata.json")).fileMetadata[platform].bundle;
  const bundle = readOutputFile(bundlePath);
  const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`));

  // Proves that `sources` are relative to the repository root, as the pattern assumes.
  assert.ok(
    sources.includes("/apps/phone/index.ts"),
    `${platform} bundle lacks the production entry`,
  );
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  assert.deepEqual(toolingSources, [], `${platform} bundle contains ${toolingSources.join(", ")}`);
  for (const text of FORBIDDEN_STRINGS)
    assert.ok(!bundle.includes(text), `${platform} bundle contains "${text}"`);

  console.log(`${platform}: ${sources.length} modules, no stand-in and no test login`);
}
