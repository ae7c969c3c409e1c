CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_token_hash" text NOT NULL,
	"code" text NOT NULL,
	"public_token" text NOT NULL,
	"sequence" integer DEFAULT 0 NOT NULL,
	"frame" json NOT NULL,
	"frame_received_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shares_session_token_hash_unique" UNIQUE("session_token_hash"),
	CONSTRAINT "shares_code_unique" UNIQUE("code"),
	CONSTRAINT "shares_public_token_unique" UNIQUE("public_token")
);
--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;