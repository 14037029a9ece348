const SHIPPED = "^(apps|packages)/";
const TESTS = "\\.test\\.tsx?$";

const mayImportOnly = (folder, allowed) => ({
  name: `${folder.split("/")[1]}-imports`,
  severity: "error",
  from: { path: `^${folder}/`, pathNot: TESTS },
  to: {
    path: SHIPPED,
    pathNot: [folder, ...allowed.map((name) => `packages/${name}`)].map((path) => `^${path}/`),
  },
});

const mayNotUse = (name, folder, libraries) => ({
  name,
  severity: "error",
  from: { path: `^${folder}/`, pathNot: TESTS },
  to: { path: `node_modules/(${libraries})` },
});

module.exports = {
  forbidden: [
    mayImportOnly("packages/domain", []),
    mayImportOnly("packages/database", ["domain"]),
    mayImportOnly("packages/api-client", ["domain"]),
    mayImportOnly("packages/components", ["domain"]),
    mayImportOnly("apps/server", ["domain", "database"]),
    mayImportOnly("apps/phone", ["domain", "api-client", "components"]),
    mayNotUse("domain-is-pure", "packages/domain", "react|expo|axios|drizzle|postgres|hono"),
    mayNotUse("client-knows-no-native", "packages/api-client", "react-native|@react-native|expo"),
    mayNotUse("components-never-fetch", "packages/components", "axios|@tanstack"),
    {
      name: "domain-needs-no-node",
      severity: "error",
      from: { path: "^packages/domain/", pathNot: TESTS },
      to: { dependencyTypes: ["core"] },
    },
    {
      name: "nothing-shipped-imports-tooling",
      severity: "error",
      from: { path: SHIPPED, pathNot: TESTS },
      to: { path: "^(dev|test|bench)/" },
    },
    {
      name: "no-cycles",
      severity: "error",
      from: { path: SHIPPED },
      to: { circular: true },
    },
    {
      name: "no-cycles-between-features",
      severity: "error",
      scope: "folder",
      from: { path: "^apps/server/src/features/[^/]+$" },
      to: { circular: true },
    },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    // Routes tie each feature to the HTTP layer and back, which is no cycle between features.
    exclude: { path: [TESTS, "^apps/server/src/http/route\\.ts$"] },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
    },
  },
};
