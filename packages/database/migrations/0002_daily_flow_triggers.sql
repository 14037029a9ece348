-- The argument is 1 for inserted rows and -1 for deleted rows.
CREATE FUNCTION update_daily_flows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO daily_flows (user_id, currency, date, amount)
  SELECT changed.user_id, accounts.currency, changed.date, TG_ARGV[0]::int * sum(side.amount)
  FROM changed, LATERAL (
    VALUES (account_id, signed_amount(type, amount)), (to_account_id, to_amount)
  ) AS side (account_id, amount), accounts
  WHERE accounts.user_id = changed.user_id AND accounts.id = side.account_id
    -- Skips the cascade from a deleted profile.
    AND EXISTS (SELECT FROM profiles WHERE profiles.id = changed.user_id)
  GROUP BY changed.user_id, accounts.currency, changed.date
  ON CONFLICT (user_id, currency, date) DO UPDATE SET amount = daily_flows.amount + excluded.amount;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER daily_flows_inserted AFTER INSERT ON transactions
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION update_daily_flows('1');
--> statement-breakpoint
CREATE TRIGGER daily_flows_updated_from AFTER UPDATE ON transactions
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION update_daily_flows('-1');
--> statement-breakpoint
CREATE TRIGGER daily_flows_updated_to AFTER UPDATE ON transactions
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION update_daily_flows('1');
--> statement-breakpoint
CREATE TRIGGER daily_flows_deleted AFTER DELETE ON transactions
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION update_daily_flows('-1');
--> statement-breakpoint

-- When a deletion cascades from an account, update_daily_flows can no longer read its currency.
CREATE FUNCTION subtract_account_flows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO daily_flows (user_id, currency, date, amount)
  SELECT OLD.user_id, OLD.currency, date, -sum(amount) FROM flows
  WHERE user_id = OLD.user_id AND account_id = OLD.id
    AND EXISTS (SELECT FROM profiles WHERE profiles.id = OLD.user_id)
  GROUP BY date
  ON CONFLICT (user_id, currency, date) DO UPDATE SET amount = daily_flows.amount + excluded.amount;
  RETURN OLD;
END $$;
--> statement-breakpoint
CREATE TRIGGER daily_flows_account_deleted BEFORE DELETE ON accounts
  FOR EACH ROW EXECUTE FUNCTION subtract_account_flows();
