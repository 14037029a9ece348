export { SubscriptionsScreen as default } from "../../../../src/subscriptions/subscriptions-screen.tsx";
