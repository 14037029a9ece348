// Preloaded with `--import`, to fix the `Date` of a child process at the instant in TEST_NOW.
import { mock } from "node:test";

mock.timers.enable({ apis: ["Date"], now: new Date(process.env.TEST_NOW) });
