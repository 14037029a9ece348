export { GoalsScreen as default } from "../../../../src/goals/goals-screen.tsx";
