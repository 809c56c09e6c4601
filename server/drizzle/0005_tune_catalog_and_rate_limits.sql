-- The planner chooses between the token index and the popularity index from token frequencies.
ALTER TABLE "catalog_books" ALTER COLUMN "search_tokens" SET STATISTICS 1000;--> statement-breakpoint
-- Counters are short-lived, so a request does not wait for a WAL flush. A crash resets them.
ALTER TABLE "rate_limits" SET UNLOGGED;
