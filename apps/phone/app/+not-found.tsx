export { MissingScreen as default } from "../src/shell/dead-ends.tsx";
