CREATE TYPE "public"."member_role" AS ENUM('owner', 'partner', 'supporter');--> statement-breakpoint
CREATE TYPE "public"."accent_color" AS ENUM('violet', 'teal', 'rose', 'amber', 'sky', 'green');--> statement-breakpoint
CREATE TYPE "public"."book_list" AS ENUM('read', 'want');--> statement-breakpoint
CREATE TYPE "public"."sort_mode" AS ENUM('custom', 'count', 'added', 'lastRead', 'title');--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text NOT NULL,
	"recovery_code_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_recovery_code_hash_unique" UNIQUE("recovery_code_hash")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"shelf_id" uuid NOT NULL,
	"id" text NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"uploaded_by" uuid,
	"uploaded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "photos_shelf_id_id_pk" PRIMARY KEY("shelf_id","id")
);
--> statement-breakpoint
CREATE TABLE "former_members" (
	"shelf_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "former_members_shelf_id_user_id_pk" PRIMARY KEY("shelf_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "invite_shelves" (
	"invite_id" uuid NOT NULL,
	"shelf_id" uuid NOT NULL,
	CONSTRAINT "invite_shelves_invite_id_shelf_id_pk" PRIMARY KEY("invite_id","shelf_id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code_hash" text NOT NULL,
	"role" "member_role" NOT NULL,
	"created_by" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"used_at" timestamp with time zone,
	"used_by" uuid,
	CONSTRAINT "invites_code_hash_unique" UNIQUE("code_hash"),
	CONSTRAINT "invites_role_is_not_owner" CHECK ("invites"."role" <> 'owner')
);
--> statement-breakpoint
CREATE TABLE "shelf_members" (
	"shelf_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	CONSTRAINT "shelf_members_shelf_id_user_id_pk" PRIMARY KEY("shelf_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "books" (
	"id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"writer_session_id" uuid,
	"shelf_id" uuid NOT NULL,
	"list" "book_list" NOT NULL,
	"isbn" text,
	"title" text NOT NULL,
	"author" text,
	"publisher" text,
	"cover_url" text,
	"cover_photo_id" text,
	"tags" text[] NOT NULL,
	"note" text,
	"manual_order" bigint NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	"merged_into_book_id" uuid,
	CONSTRAINT "books_id_shelf_id_unique" UNIQUE("id","shelf_id"),
	CONSTRAINT "books_isbn_format" CHECK ("books"."isbn" ~ '^97[89][0-9]{10}$'),
	CONSTRAINT "books_merged_is_deleted" CHECK ("books"."merged_into_book_id" is null or "books"."deleted")
);
--> statement-breakpoint
CREATE TABLE "children" (
	"id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"writer_session_id" uuid,
	"shelf_id" uuid NOT NULL,
	"name" text NOT NULL,
	"birthday" date,
	"accent_color" "accent_color" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "children_shelf_id_unique" UNIQUE("shelf_id")
);
--> statement-breakpoint
CREATE TABLE "deleted_shelves" (
	"id" uuid PRIMARY KEY NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "external_counts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"writer_session_id" uuid,
	"shelf_id" uuid NOT NULL,
	"book_id" uuid,
	"reading_count" integer NOT NULL,
	"entered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "external_counts_range" CHECK ("external_counts"."reading_count" between 1 and 100000)
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"writer_session_id" uuid,
	"shelf_id" uuid NOT NULL,
	"target" integer NOT NULL,
	"start_date" date NOT NULL,
	"deadline" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "goals_target_range" CHECK ("goals"."target" between 1 and 100000)
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"writer_session_id" uuid,
	"shelf_id" uuid NOT NULL,
	"book_id" uuid NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL,
	"mood" smallint,
	"comment" text,
	"created_by" uuid,
	CONSTRAINT "readings_mood_range" CHECK ("readings"."mood" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "shelf_writes" (
	"shelf_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "shelf_writes_shelf_id_id_pk" PRIMARY KEY("shelf_id","id")
);
--> statement-breakpoint
CREATE TABLE "shelves" (
	"id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"writer_session_id" uuid,
	"child_id" uuid NOT NULL,
	"sort_mode" "sort_mode" NOT NULL,
	"time_zone" text NOT NULL,
	"head_revision" bigint DEFAULT 0 NOT NULL,
	"head_write_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "shelves_child_id_unique" UNIQUE("child_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_shelf_id_shelves_id_fk" FOREIGN KEY ("shelf_id") REFERENCES "public"."shelves"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_shelf_id_shelves_id_fk" FOREIGN KEY ("shelf_id") REFERENCES "public"."shelves"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_shelves" ADD CONSTRAINT "invite_shelves_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_shelves" ADD CONSTRAINT "invite_shelves_shelf_id_shelves_id_fk" FOREIGN KEY ("shelf_id") REFERENCES "public"."shelves"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shelf_members" ADD CONSTRAINT "shelf_members_shelf_id_shelves_id_fk" FOREIGN KEY ("shelf_id") REFERENCES "public"."shelves"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shelf_members" ADD CONSTRAINT "shelf_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "books" ADD CONSTRAINT "books_shelf_id_shelves_id_fk" FOREIGN KEY ("shelf_id") REFERENCES "public"."shelves"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "children" ADD CONSTRAINT "children_shelf_id_shelves_id_fk" FOREIGN KEY ("shelf_id") REFERENCES "public"."shelves"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "external_counts" ADD CONSTRAINT "external_counts_shelf_id_shelves_id_fk" FOREIGN KEY ("shelf_id") REFERENCES "public"."shelves"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "external_counts" ADD CONSTRAINT "external_counts_book_fk" FOREIGN KEY ("book_id","shelf_id") REFERENCES "public"."books"("id","shelf_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_shelf_id_shelves_id_fk" FOREIGN KEY ("shelf_id") REFERENCES "public"."shelves"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_book_fk" FOREIGN KEY ("book_id","shelf_id") REFERENCES "public"."books"("id","shelf_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shelf_writes" ADD CONSTRAINT "shelf_writes_shelf_id_shelves_id_fk" FOREIGN KEY ("shelf_id") REFERENCES "public"."shelves"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_uploaded_by_index" ON "photos" USING btree ("uploaded_by","id");--> statement-breakpoint
CREATE INDEX "former_members_user_index" ON "former_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "invite_shelves_shelf_index" ON "invite_shelves" USING btree ("shelf_id");--> statement-breakpoint
CREATE INDEX "invites_created_by_index" ON "invites" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "shelf_members_user_index" ON "shelf_members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "shelf_members_one_owner" ON "shelf_members" USING btree ("shelf_id") WHERE "shelf_members"."role" = 'owner';--> statement-breakpoint
CREATE INDEX "books_revision_index" ON "books" USING btree ("shelf_id","revision");--> statement-breakpoint
CREATE INDEX "books_isbn_index" ON "books" USING btree ("shelf_id","isbn");--> statement-breakpoint
CREATE INDEX "external_counts_revision_index" ON "external_counts" USING btree ("shelf_id","revision");--> statement-breakpoint
CREATE INDEX "external_counts_book_index" ON "external_counts" USING btree ("book_id");--> statement-breakpoint
CREATE INDEX "goals_revision_index" ON "goals" USING btree ("shelf_id","revision");--> statement-breakpoint
CREATE INDEX "readings_revision_index" ON "readings" USING btree ("shelf_id","revision");--> statement-breakpoint
CREATE INDEX "readings_book_index" ON "readings" USING btree ("book_id");