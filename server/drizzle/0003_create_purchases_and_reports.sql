CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid,
	"tier" text NOT NULL,
	"active_since" timestamp with time zone NOT NULL,
	"access_ends_at" timestamp with time zone NOT NULL,
	"grace_period_ends_at" timestamp with time zone,
	"will_renew" boolean NOT NULL,
	"period_started_at" timestamp with time zone NOT NULL,
	"observed_at" timestamp with time zone NOT NULL,
	"replaced_purchase_id" text,
	CONSTRAINT "purchases_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "monthly_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shelf_id" uuid NOT NULL,
	"month" text NOT NULL,
	"time_zone" text NOT NULL,
	"status" text NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"content" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "monthly_reports_shelf_id_month_unique" UNIQUE("shelf_id","month")
);
--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_reports" ADD CONSTRAINT "monthly_reports_shelf_id_shelves_id_fk" FOREIGN KEY ("shelf_id") REFERENCES "public"."shelves"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchases_user_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_replaced_index" ON "purchases" USING btree ("replaced_purchase_id");