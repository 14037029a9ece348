/**
 * Calls the API as one user. `send` gives `{ status, body }` whatever the answer;
 * the other calls give the body, and throw on a refusal.
 */
export function apiUser(send) {
  const succeed = (method) => async (path, body) => {
    const reply = await send(method, path, body);
    if (reply.status < 300) return reply.body;
    throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
  };
  const post = succeed("POST");
  return {
    send,
    get: succeed("GET"),
    post,
    patch: succeed("PATCH"),
    delete: succeed("DELETE"),
    addAccount: (currency, openingBalance = "0", more = {}) =>
      post("/accounts", {
        name: `${currency} account`,
        kind: "bank",
        currency,
        openingBalance,
        ...more,
      }),
    addCategory: (name, parent, more = {}) =>
      post("/categories", { name, kind: "expense", parentId: parent?.id, ...more }),
    add: (type, account, amount, date, more = {}) =>
      post("/transactions", { type, accountId: account.id, amount, date, ...more }),
  };
}

export function httpSender(url, token) {
  return async (method, path, body) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        "Content-Type": "application/json",
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: typeof body === "string" ? body : JSON.stringify(body),
    });
    const { status, headers } = response;
    const isJson = headers.get("Content-Type")?.includes("json");
    return { status, headers, body: isJson ? await response.json() : await response.text() };
  };
}
