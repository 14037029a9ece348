CREATE TYPE "public"."candidate_state" AS ENUM('suggested', 'tracked', 'dismissed');--> statement-breakpoint
CREATE TABLE "daily_snapshots" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"balances" jsonb NOT NULL,
	"total" numeric NOT NULL,
	"currency" text NOT NULL,
	CONSTRAINT "daily_snapshots_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_hash" text NOT NULL,
	"announced_for" date,
	CONSTRAINT "push_devices_one_per_session" UNIQUE("session_hash")
);
--> statement-breakpoint
CREATE TABLE "subscription_candidates" (
	"user_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"payee_key" text NOT NULL,
	"account_id" uuid NOT NULL,
	"note" text NOT NULL,
	"category_id" uuid,
	"amount" numeric NOT NULL,
	"frequency" "frequency" NOT NULL,
	"last_date" date NOT NULL,
	"state" "candidate_state" NOT NULL,
	CONSTRAINT "subscription_candidates_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "daily_job_at" timestamp with time zone DEFAULT 'epoch' NOT NULL;--> statement-breakpoint
ALTER TABLE "schedules" ADD COLUMN "last_posted" date;--> statement-breakpoint
ALTER TABLE "schedules" ADD COLUMN "skipped_through" date;--> statement-breakpoint
ALTER TABLE "daily_snapshots" ADD CONSTRAINT "daily_snapshots_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_hash_sessions_token_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_candidates" ADD CONSTRAINT "subscription_candidates_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_candidates" ADD CONSTRAINT "subscription_candidates_account" FOREIGN KEY ("user_id","account_id") REFERENCES "public"."accounts"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "push_devices_by_user" ON "push_devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "profiles_by_daily_job" ON "profiles" USING btree ("daily_job_at");--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_no_adjustments" CHECK (type <> 'adjustment');--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_move_forward" CHECK (next_date > last_posted);