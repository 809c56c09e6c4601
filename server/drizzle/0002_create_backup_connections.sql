CREATE TABLE "backup_authorizations" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"code_challenge" text NOT NULL,
	"code_hash" text,
	"encrypted_google_code" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "backup_authorizations_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "backup_connections" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"encrypted_refresh_token" text NOT NULL,
	"encrypted_access_token" text NOT NULL,
	"refreshed_at" timestamp with time zone NOT NULL
);
