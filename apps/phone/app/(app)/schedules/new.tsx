export { NewScheduleScreen as default } from "../../../src/schedules/schedule-editor-screens.tsx";
