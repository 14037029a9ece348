CREATE TABLE "daily_flows" (
	"user_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"date" date NOT NULL,
	"amount" numeric NOT NULL,
	CONSTRAINT "daily_flows_user_id_currency_date_pk" PRIMARY KEY("user_id","currency","date")
);
--> statement-breakpoint
ALTER TABLE "daily_flows" ADD CONSTRAINT "daily_flows_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;