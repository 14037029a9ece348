export { EditScheduleScreen as default } from "../../../src/schedules/schedule-editor-screens.tsx";
