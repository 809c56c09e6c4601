CREATE TABLE "catalog_books" (
	"isbn" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"author" text,
	"publisher" text,
	"work_key" text,
	"is_childrens_book" boolean NOT NULL,
	"is_curated" boolean NOT NULL,
	"popularity" integer NOT NULL,
	"title_key" text NOT NULL,
	"search_tokens" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_covers" (
	"isbn" text PRIMARY KEY NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_terms" (
	"term" text PRIMARY KEY NOT NULL,
	"book_count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "catalog_covers" ADD CONSTRAINT "catalog_covers_isbn_catalog_books_isbn_fk" FOREIGN KEY ("isbn") REFERENCES "public"."catalog_books"("isbn") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "catalog_books_search_tokens_index" ON "catalog_books" USING gin ("search_tokens");--> statement-breakpoint
CREATE INDEX "catalog_books_title_key_index" ON "catalog_books" USING btree ("title_key","popularity");--> statement-breakpoint
CREATE INDEX "catalog_books_popularity_index" ON "catalog_books" USING btree ("popularity");