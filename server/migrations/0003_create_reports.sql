CREATE TABLE "reports" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"deleted_by" text,
	"received_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"installation_id" uuid,
	"site_id" uuid,
	"subject" text NOT NULL,
	"composition" json NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"channel" text NOT NULL,
	"recipient" text,
	"public_token" text NOT NULL,
	"link" text NOT NULL,
	"delivery_state" text NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	"snapshot" json NOT NULL,
	"media_keys" text[] NOT NULL,
	CONSTRAINT "reports_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "reports_public_token_unique" UNIQUE("public_token"),
	CONSTRAINT "reports_company_id_version_unique" UNIQUE("company_id","version")
);
--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_site_fk" FOREIGN KEY ("site_id","company_id") REFERENCES "public"."sites"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint

-- A sent report is a record of what a customer was told. Only its delivery state can change, and it can be revoked once.
CREATE FUNCTION refuse_report_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  mutable_columns text[] := ARRAY['version', 'updated_at', 'installation_id', 'delivery_state'];
BEGIN
  IF OLD.revoked_at IS NULL THEN
    mutable_columns := array_append(mutable_columns, 'revoked_at');
  END IF;
  IF TG_OP = 'DELETE' OR to_jsonb(NEW) - mutable_columns <> to_jsonb(OLD) - mutable_columns THEN
    RAISE EXCEPTION 'Report % is frozen', OLD.id USING ERRCODE = 'integrity_constraint_violation';
  END IF;
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER reports_are_frozen BEFORE UPDATE OR DELETE ON reports
FOR EACH ROW EXECUTE FUNCTION refuse_report_change();
