import { TODAY } from "../support/test-server.ts";
import { listTransactions, saveForm } from "./pages/transaction-form.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

let user;
test.beforeEach(async ({ server }) => {
  user = await server.newUser();
});

async function findCategory(name) {
  return (await user.get("/categories")).items.find((category) => category.name === name);
}

test("a new category and its subcategory appear in the tree of their kind", async ({ phone }) => {
  await phone.open(user, "/categories");
  await phone.choose("Income");
  await phone.tap("Add category");
  await phone.fill("Name", "Royalties");
  await phone.tap("Save category");
  await phone.tap("Add a subcategory to Royalties");
  await phone.fill("Name", "Books");
  await phone.tap("Save category");

  await expect(phone.testId("category")).toContainText(["Royalties", "Books"]);
  const parent = await findCategory("Royalties");
  expect(await findCategory("Books")).toMatchObject({ kind: "income", parentId: parent.id });
});

test("editing a category saves its name, emoji, color and parent", async ({ phone }) => {
  const work = await user.addCategory("Work");
  await user.addCategory("Apps");
  await phone.open(user, "/categories");
  await phone.tap("Apps");
  await phone.fill("Name", "Software");
  await phone.tap("Parent category: None");
  await phone.search("work");
  await phone.choose("Work");
  await phone.text("🧰").click();
  await phone.choose("Pink");
  await phone.tap("Save category");

  await expect(phone.button("Software")).toBeVisible();
  expect(await findCategory("Software")).toMatchObject({
    emoji: "🧰",
    color: "#d6527c",
    parentId: work.id,
  });
});

test("deleting a category states the consequences before it applies them", async ({ phone }) => {
  const { id: categoryId } = await user.addCategory("Software", await user.addCategory("Business"));
  const account = await user.addAccount("EUR");
  const transaction = await user.add("expense", account, "24", TODAY, { categoryId });
  await phone.open(user, "/categories");
  await phone.tap("Business");
  await phone.tap("Delete category");
  await expect(phone.role("alertdialog", "Delete Business?")).toContainText(
    "Its subcategory is deleted too. 1 transaction moves to Uncategorized.",
  );
  await phone.tap("Delete");

  await expect(phone.button("Add category")).toBeVisible();
  await expect(phone.text(/Business|Software/)).toHaveCount(0);
  expect((await user.get(`/transactions/${transaction.id}`)).categoryId).toBeNull();
});

test("a category added from the transaction form is selected, and the typed values stay", async ({
  phone,
}) => {
  await user.addAccount("EUR");
  await phone.open(user, "/transactions/new");
  await phone.fill("You spend", "14.99");
  await phone.fill("Note", "Day pass");
  await phone.tap(/^Category:/);
  await phone.search("Coworking");
  await phone.tap("New category “Coworking”");
  await phone.tap("Save category");
  await expect(phone.button("Category: Coworking")).toBeVisible();
  await saveForm(phone);

  const { id: categoryId } = await findCategory("Coworking");
  expect(await listTransactions(user)).toMatchObject([
    { amount: "14.99", note: "Day pass", categoryId },
  ]);
});

test("the picker lists the most used categories first, and the rest alphabetically", async ({
  phone,
}) => {
  const { id: categoryId } = await user.addCategory("Trains", await findCategory("Travel"));
  await user.add("expense", await user.addAccount("EUR"), "9", TODAY, { categoryId });
  // Ranks before launch, because FlashList repositions rows without changing their DOM order.
  await user.post("/catch-up");
  await phone.open(user, "/transactions/new");
  await phone.tap(/^Category:/);
  await expect(phone.role("radio")).toContainText([
    "Uncategorized",
    "TrainsTravel",
    "Eating out",
    "Groceries",
  ]);
});

test("the picker never renders all of 500 categories at once", async ({ phone, server }) => {
  await server.sql`
    insert into categories (user_id, id, kind, name, emoji, color)
    select ${user.id}, gen_random_uuid(), 'expense', 'Client ' || number, '💼', '#2e9e6f'
    from generate_series(1, 500) as number`;
  await user.addAccount("EUR");
  await phone.open(user, "/transactions/new");
  await phone.page.evaluate(() => {
    globalThis.maxRowCount = 0;
    new MutationObserver(() => {
      const rowCount = document.querySelectorAll("[role=radio]").length;
      globalThis.maxRowCount = Math.max(globalThis.maxRowCount, rowCount);
    }).observe(document.body, { childList: true, subtree: true });
  });
  await phone.tap(/^Category:/);

  await expect(phone.role("radio", "Client 100")).toBeVisible();
  expect(await phone.page.evaluate(() => globalThis.maxRowCount)).toBeLessThan(100);
});

test("the layout holds a tree that is eight levels deep, with long names", async ({ phone }) => {
  let parent = await user.addCategory("A".repeat(40));
  for (let level = 2; level <= 8; level++) {
    parent = await user.addCategory(`Conferences and courses, level ${level}`, parent);
  }
  await phone.open(user, "/categories");
  await expect(phone.button(/^Conferences and courses, level 8/)).toBeVisible();
  await expectSound(phone, "categories");
});
