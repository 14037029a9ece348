CREATE TYPE "public"."account_kind" AS ENUM('bank', 'card', 'cash', 'exchange', 'hardware_wallet', 'other');--> statement-breakpoint
CREATE TYPE "public"."category_kind" AS ENUM('income', 'expense');--> statement-breakpoint
CREATE TYPE "public"."frequency" AS ENUM('daily', 'weekly', 'monthly', 'yearly');--> statement-breakpoint
CREATE TYPE "public"."schedule_status" AS ENUM('active', 'paused');--> statement-breakpoint
CREATE TABLE "accounts" (
	"user_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"kind" "account_kind" NOT NULL,
	"currency" text NOT NULL,
	"opening_balance" numeric NOT NULL,
	"opening_date" date NOT NULL,
	"flow_total" numeric DEFAULT 0 NOT NULL,
	"emoji" text NOT NULL,
	"color" text NOT NULL,
	"position" integer NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "accounts_only_cards_open_in_debt" CHECK (kind = 'card' or opening_balance >= 0)
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"user_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"parent_id" uuid,
	"kind" "category_kind" NOT NULL,
	"name" text NOT NULL,
	"emoji" text NOT NULL,
	"color" text NOT NULL,
	CONSTRAINT "categories_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"user_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"target" numeric NOT NULL,
	"deadline" date,
	CONSTRAINT "goals_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "goals_one_per_account" UNIQUE("user_id","account_id"),
	CONSTRAINT "goals_target" CHECK (target > 0)
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"primary_currency" text,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"granted" boolean DEFAULT false NOT NULL,
	"granted_until" timestamp with time zone,
	"purchased_until" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "hourly_rates" (
	"code" text NOT NULL,
	"date" date NOT NULL,
	"rate" numeric NOT NULL,
	"source" text NOT NULL,
	"as_of" timestamp with time zone NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	CONSTRAINT "hourly_rates_code_fetched_at_pk" PRIMARY KEY("code","fetched_at"),
	CONSTRAINT "hourly_rates_positive" CHECK (rate > 0)
);
--> statement-breakpoint
CREATE TABLE "rate_revisions" (
	"code" text PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rates" (
	"code" text NOT NULL,
	"date" date NOT NULL,
	"rate" numeric NOT NULL,
	"source" text NOT NULL,
	"as_of" timestamp with time zone NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	"live" boolean NOT NULL,
	CONSTRAINT "rates_code_date_pk" PRIMARY KEY("code","date"),
	CONSTRAINT "rates_positive" CHECK (rate > 0)
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"user_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"account_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	"to_account_id" uuid,
	"to_amount" numeric,
	"category_id" uuid,
	"note" text NOT NULL,
	"custom_rate" numeric,
	"custom_rate_base" text,
	"custom_rate_quote" text,
	"frequency" "frequency" NOT NULL,
	"start_date" date NOT NULL,
	"next_date" date NOT NULL,
	"status" "schedule_status" NOT NULL,
	"is_subscription" boolean NOT NULL,
	CONSTRAINT "schedules_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "schedules_type" CHECK (type in ('income', 'expense', 'transfer', 'adjustment')),
	CONSTRAINT "schedules_amounts" CHECK ((amount > 0 or type = 'adjustment' and amount < 0) and to_amount > 0),
	CONSTRAINT "schedules_transfer_shape" CHECK (case when type = 'transfer' then to_account_id is not null and to_account_id <> account_id else num_nonnulls(to_account_id, to_amount) = 0 end),
	CONSTRAINT "schedules_custom_rate" CHECK (custom_rate > 0 and num_nonnulls(custom_rate, custom_rate_base, custom_rate_quote) in (0, 3))
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email_hash" text NOT NULL,
	"client_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_transactions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"transaction" jsonb NOT NULL,
	"currencies" text NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"user_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"account_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	"to_account_id" uuid,
	"to_amount" numeric,
	"category_id" uuid,
	"note" text NOT NULL,
	"custom_rate" numeric,
	"custom_rate_base" text,
	"custom_rate_quote" text,
	"date" date NOT NULL,
	"sequence" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "transactions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"folded_note" text NOT NULL,
	"stated_balance" numeric,
	"schedule_id" uuid,
	"occurrence" date,
	CONSTRAINT "transactions_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "transactions_type" CHECK (type in ('income', 'expense', 'transfer', 'adjustment')),
	CONSTRAINT "transactions_amounts" CHECK ((amount > 0 or type = 'adjustment' and amount < 0) and to_amount > 0),
	CONSTRAINT "transactions_transfer_shape" CHECK (case when type = 'transfer' then to_account_id is not null and to_account_id <> account_id else num_nonnulls(to_account_id, to_amount) = 0 end),
	CONSTRAINT "transactions_custom_rate" CHECK (custom_rate > 0 and num_nonnulls(custom_rate, custom_rate_base, custom_rate_quote) in (0, 3)),
	CONSTRAINT "transactions_transfer_arrives" CHECK (type <> 'transfer' or to_amount is not null)
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_parent" FOREIGN KEY ("user_id","parent_id") REFERENCES "public"."categories"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_account" FOREIGN KEY ("user_id","account_id") REFERENCES "public"."accounts"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_account" FOREIGN KEY ("user_id","account_id") REFERENCES "public"."accounts"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_to_account" FOREIGN KEY ("user_id","to_account_id") REFERENCES "public"."accounts"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_transactions" ADD CONSTRAINT "deleted_transactions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_account" FOREIGN KEY ("user_id","account_id") REFERENCES "public"."accounts"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_to_account" FOREIGN KEY ("user_id","to_account_id") REFERENCES "public"."accounts"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "categories_by_parent" ON "categories" USING btree ("user_id","parent_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_email" ON "sign_in_codes" USING btree ("email_hash","created_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_client" ON "sign_in_codes" USING btree ("client_hash","created_at");--> statement-breakpoint
CREATE INDEX "transactions_by_date" ON "transactions" USING btree ("user_id","date","sequence");--> statement-breakpoint
CREATE INDEX "transactions_by_account" ON "transactions" USING btree ("user_id","account_id","date","sequence");--> statement-breakpoint
CREATE INDEX "transactions_by_to_account" ON "transactions" USING btree ("user_id","to_account_id","date","sequence") WHERE to_account_id is not null;--> statement-breakpoint
CREATE INDEX "transactions_by_category" ON "transactions" USING btree ("user_id","category_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "transactions_one_per_occurrence" ON "transactions" USING btree ("user_id","schedule_id","occurrence") WHERE schedule_id is not null;