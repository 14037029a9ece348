export { ScheduledScreen as default } from "../../../../src/schedules/scheduled-screen.tsx";
