import { screen } from "@testing-library/react-native";
import { postedDates, scheduleDraft } from "../support/schedule-calls.ts";
import { createCandidate } from "../support/subscription-calls.ts";
import {
  fillField,
  pressButton,
  pressRole,
  pullToRefresh,
  selectOption,
} from "./support/actions.ts";
import { connectMemoryApi, renderApp } from "./support/app.tsx";
import { TODAY } from "./support/dates.ts";
import { runAndFlush } from "./support/flush.ts";

let user, account;

beforeEach(async () => {
  user = await connectMemoryApi().newUser();
  account = await user.addAccount("EUR", "600", { name: "Savings" });
});

function createRentSchedule() {
  return user.post(
    "/schedules",
    scheduleDraft(account, "2027-01-08", { template: { note: "Rent" } }),
  );
}

describe("Scheduled Payments", () => {
  async function saveNewSchedule() {
    await renderApp({ user, path: "/planning" });
    await pressButton("Add a schedule");
    await fillField("You spend", "450");
    await pressButton("Save schedule");
  }

  test("Post now posts a new schedule that starts today", async () => {
    await saveNewSchedule();
    await pressButton("Post now");
    expect(await postedDates(user)).toEqual([TODAY]);
    expect(screen.getByTestId("schedule")).toHaveTextContent(/Next 7 Feb 2027/);
  });

  test("saving a schedule registers the push token", async () => {
    await saveNewSchedule();
    expect(user.getPushToken()).toBe("local-push-token");
  });

  test("the switch pauses a schedule", async () => {
    await createRentSchedule();
    await renderApp({ user, path: "/planning" });
    await pressRole("switch", "Active: Rent");
    expect(screen.getByTestId("schedule")).toHaveTextContent(/Paused/);
  });

  test("a toast names the schedule that was paused", async () => {
    await createRentSchedule();
    await renderApp({ user, path: "/planning" });
    await pressRole("switch", "Active: Rent");
    expect(screen.getByText("Rent is paused.")).toBeOnTheScreen();
  });

  test("an edited amount shows in the list", async () => {
    await createRentSchedule();
    await renderApp({ user, path: "/planning" });
    await pressButton("Rent");
    await fillField("You spend", "475");
    await pressButton("Save schedule");
    expect(screen.getByTestId("schedule")).toHaveTextContent(/475\.00 EUR/);
  });

  test("a foreground push message links to the list", async () => {
    await createRentSchedule();
    await renderApp({ user });
    await runAndFlush(() =>
      globalThis.deliverPushMessage({ title: "Due tomorrow", body: "A payment is due." }),
    );
    await pressButton("Open Planning");
    expect(screen.getByTestId("schedule")).toHaveTextContent(/Rent/);
  });
});

describe("Subscriptions", () => {
  beforeEach(async () => {
    await createCandidate(user, account);
    await renderApp({ user, path: "/planning/subscriptions" });
  });

  test("Track turns a candidate into a subscription", async () => {
    await pressButton("Track: Music");
    expect(screen.getByTestId("schedule")).toHaveTextContent(/Music.*Next 3 Feb 2027/);
  });

  test("a subscription saved as due today is not posted by its list", async () => {
    await pressButton("Add a subscription");
    await fillField("You spend", "12");
    await pressButton("Save schedule");
    expect(screen.getByTestId("schedule")).toHaveTextContent(/Due 7 Jan 2027/);
  });

  test("Dismiss removes a candidate", async () => {
    await pressButton("Dismiss: Music");
    expect(screen.queryByText("Music")).toBeNull();
  });
});

describe("Goals", () => {
  test("a goal with a deadline shows the monthly amount", async () => {
    await renderApp({ user, path: "/planning/goals" });
    await pressButton("Set your first goal");
    await fillField("Target", "1200");
    await pressButton(/^Deadline: /);
    await pressButton("Next year");
    await selectOption("7 January 2028");
    await pressButton("Save goal");
    expect(screen.queryByText("New goal")).toBeNull();
    expect(screen.getByText("50.00 EUR per month until 7 Jan 2028")).toBeVisible();
  });

  test("pull to refresh refetches the progress", async () => {
    await user.post("/goals", { accountId: account.id, target: "1200" });
    await renderApp({ user, path: "/planning/goals" });
    await user.add("income", account, "300", TODAY);
    await pullToRefresh();
    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 75 });
  });
});
