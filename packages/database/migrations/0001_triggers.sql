ALTER TABLE transactions ADD CONSTRAINT transactions_category
  FOREIGN KEY (user_id, category_id) REFERENCES categories ON DELETE SET NULL (category_id);
--> statement-breakpoint
ALTER TABLE schedules ADD CONSTRAINT schedules_category
  FOREIGN KEY (user_id, category_id) REFERENCES categories ON DELETE SET NULL (category_id);
--> statement-breakpoint
ALTER TABLE transactions ADD CONSTRAINT transactions_schedule
  FOREIGN KEY (user_id, schedule_id) REFERENCES schedules ON DELETE SET NULL (schedule_id);
--> statement-breakpoint

-- What a transaction does to the balance of the account in its account_id.
CREATE FUNCTION signed_amount(type text, amount numeric) RETURNS numeric
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE WHEN type IN ('expense', 'transfer') THEN -amount ELSE amount END;
--> statement-breakpoint

-- Every change of a balance: a transfer makes two.
CREATE VIEW flows AS
  SELECT user_id, account_id, date, signed_amount(type, amount) AS amount FROM transactions
  UNION ALL
  SELECT user_id, to_account_id, date, to_amount FROM transactions WHERE to_account_id IS NOT NULL;
--> statement-breakpoint

-- The argument is 1 for rows that come and -1 for rows that go.
CREATE FUNCTION keep_flow_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE accounts
  SET flow_total = trim_scale(flow_total + TG_ARGV[0]::int * moved.amount), searched_on = NULL
  FROM (
    SELECT user_id, side.account_id, sum(side.amount) AS amount
    FROM changed, LATERAL (
      VALUES (account_id, signed_amount(type, amount)), (to_account_id, to_amount)
    ) AS side (account_id, amount)
    GROUP BY user_id, side.account_id
  ) AS moved
  WHERE accounts.user_id = moved.user_id AND accounts.id = moved.account_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER flows_inserted AFTER INSERT ON transactions
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION keep_flow_totals('1');
--> statement-breakpoint
CREATE TRIGGER flows_updated_from AFTER UPDATE ON transactions
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION keep_flow_totals('-1');
--> statement-breakpoint
CREATE TRIGGER flows_updated_to AFTER UPDATE ON transactions
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION keep_flow_totals('1');
--> statement-breakpoint
CREATE TRIGGER flows_deleted AFTER DELETE ON transactions
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION keep_flow_totals('-1');
--> statement-breakpoint

CREATE FUNCTION count_rate_revisions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO rate_revisions (code, revision) SELECT DISTINCT code, 1 FROM changed ORDER BY code
  ON CONFLICT (code) DO UPDATE SET revision = rate_revisions.revision + 1;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER rates_inserted AFTER INSERT ON rates
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION count_rate_revisions();
--> statement-breakpoint
CREATE TRIGGER rates_updated AFTER UPDATE ON rates
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION count_rate_revisions();
--> statement-breakpoint
CREATE TRIGGER rates_deleted AFTER DELETE ON rates
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION count_rate_revisions();
--> statement-breakpoint
CREATE TRIGGER hourly_rates_inserted AFTER INSERT ON hourly_rates
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION count_rate_revisions();
--> statement-breakpoint
CREATE TRIGGER hourly_rates_deleted AFTER DELETE ON hourly_rates
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION count_rate_revisions();
