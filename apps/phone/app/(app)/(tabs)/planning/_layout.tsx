export { SectionsLayout as default } from "../../../../src/shell/section-tabs.tsx";
