import { fireEvent, screen } from "@testing-library/react-native";
import { fillField, pressButton, pullToRefresh, selectOption } from "./support/actions.ts";
import { connectMemoryApi, renderApp } from "./support/app.tsx";
import { TODAY, YESTERDAY } from "./support/dates.ts";
import { runAndFlush } from "./support/flush.ts";
import { testOnIos } from "./support/platform-test.ts";

let user, wallet;

beforeEach(async () => {
  const api = connectMemoryApi();
  api.setRates(YESTERDAY, { EUR: "0.9", VND: "25000" });
  user = await api.newUser();
  wallet = await user.addAccount("USD", "110", { name: "Wallet" });
  await user.addAccount("VND", "0", { name: "Hanoi cash" });
  await user.add("expense", wallet, "4", YESTERDAY, { note: "Coffee" });
  await user.add("expense", wallet, "6", TODAY, { note: "Phở" });
  await renderApp({ user });
});

function getBalance() {
  return screen.getByTestId("account-balance");
}

describe("Add Transaction", () => {
  beforeEach(() => pressButton("Add transaction"));

  test("the amount field opens focused with the decimal keyboard", () => {
    expect(screen.getByLabelText("You spend").props).toMatchObject({
      autoFocus: true,
      inputMode: "decimal",
    });
  });

  test("an expense with a decimal comma lowers the total on Home", async () => {
    await fillField("You spend", "14,50");
    await pressButton(/^Category: /);
    await selectOption("Groceries");
    await pressButton("Save expense");
    expect(screen.getByTestId("net-worth")).toHaveTextContent("76.95 EUR");
  });

  test("a cross-currency transfer defaults to the market rate", async () => {
    await selectOption("Transfer");
    await fillField("You send", "50");
    await pressButton(/^To account: /);
    await selectOption("Hanoi cash");
    await pressButton("Save transfer");
    expect(screen.getAllByTestId("account")[1]).toHaveTextContent(/1,250,000 VND/);
  });

  testOnIos("a back swipe on a changed form asks before discarding it", async () => {
    await fillField("You spend", "12");
    // The screens of the enclosing stacks have this prop too. The last match is the innermost.
    const nativeScreen = screen.UNSAFE_root.findAllByProps({ preventNativeDismiss: true }).at(-1);
    const event = { nativeEvent: { dismissCount: 1 } };
    await runAndFlush(() => fireEvent(nativeScreen, "nativeDismissCancelled", event));
    expect(screen.getByText("Discard your changes?")).toBeVisible();
  });

  test("a custom rate converts the saved transaction", async () => {
    await fillField("You spend", "10");
    await pressButton("Use my own rate");
    await fillField("Your rate for 1 EUR", "1.25");
    await pressButton("Save expense");
    expect((await user.get("/transactions")).items[0].converted).toBe("8.00");
  });
});

describe("Edit Transaction", () => {
  beforeEach(async () => {
    await pressButton("Wallet");
    await pressButton("Coffee");
  });

  test("a changed amount updates the account's balance", async () => {
    await fillField("You spend", "9");
    await pressButton("Save expense");
    expect(getBalance()).toHaveTextContent("95.00 USD");
  });

  test("Undo restores a deleted transaction", async () => {
    await pressButton("Delete transaction");
    expect(getBalance()).toHaveTextContent("104.00 USD");
    await pressButton("Undo");
    expect(getBalance()).toHaveTextContent("100.00 USD");
  });
});

describe("Account Detail", () => {
  beforeEach(() => pressButton("Wallet"));

  test("a negative balance can be set without a minus key", async () => {
    await pressButton("Set balance");
    await fillField("New balance", "25");
    await pressButton("Change sign");
    await pressButton("Save balance");
    expect(getBalance()).toHaveTextContent("−25.00 USD");
  });

  test("pull to refresh refetches the transactions", async () => {
    await user.add("income", wallet, "20", TODAY, { note: "Refund" });
    await pullToRefresh();
    expect(screen.getByText("Refund")).toBeVisible();
  });

  test("deleting the account returns to Home without it", async () => {
    await pressButton("More actions");
    await pressButton("Delete account");
    await pressButton("Delete");
    expect(screen.getByTestId("account")).toHaveTextContent(/Hanoi cash/);
  });
});

test("Search lists only the matching transactions", async () => {
  await pressButton("Search transactions");
  await fillField("Search transactions", "pho");
  expect(screen.getByText("Phở")).toBeVisible();
  expect(screen.queryByText("Coffee")).toBeNull();
});
