CREATE TABLE "backfilled_days" (
	"feed" text NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "backfilled_days_feed_date_pk" PRIMARY KEY("feed","date")
);
