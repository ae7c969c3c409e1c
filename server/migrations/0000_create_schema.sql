CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hmac" text NOT NULL,
	"attempt_count" smallint NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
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
	"name" text NOT NULL,
	"logo_url" text,
	CONSTRAINT "companies_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "companies_company_id_version_unique" UNIQUE("company_id","version"),
	CONSTRAINT "companies_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "members" (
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
	"name" text NOT NULL,
	"role" text NOT NULL,
	"seat_active" boolean NOT NULL,
	CONSTRAINT "members_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "members_company_id_version_unique" UNIQUE("company_id","version")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "photo_usage" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"byte_count" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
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
	"set_id" uuid,
	"media_key" text NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"checksum" text NOT NULL,
	CONSTRAINT "photos_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "photos_company_id_version_unique" UNIQUE("company_id","version"),
	CONSTRAINT "photos_one_parent" CHECK (num_nonnulls("photos"."site_id", "photos"."set_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"limit_name" text NOT NULL,
	"key" text NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rate_limit_counters_limit_name_key_pk" PRIMARY KEY("limit_name","key")
);
--> statement-breakpoint
CREATE TABLE "equipment" (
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
	"site_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"serial" text NOT NULL,
	"refrigerant_id" text NOT NULL,
	"metering" text NOT NULL,
	"efficiency_class" text,
	"cooling_target_subcooling_k" double precision,
	"heating_target_subcooling_k" double precision,
	CONSTRAINT "equipment_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "equipment_company_id_version_unique" UNIQUE("company_id","version")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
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
	"site_id" uuid NOT NULL,
	"equipment_id" uuid,
	"scheduled_for" timestamp (3) with time zone NOT NULL,
	"assignee" uuid,
	"status" text NOT NULL,
	"description" text NOT NULL,
	CONSTRAINT "jobs_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "jobs_company_id_version_unique" UNIQUE("company_id","version")
);
--> statement-breakpoint
CREATE TABLE "reading_sets" (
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
	"equipment_id" uuid,
	"system_type" text NOT NULL,
	"metering" text NOT NULL,
	"refrigerant_id" text NOT NULL,
	"elevation_m" double precision NOT NULL,
	"target_subcooling_k" double precision,
	"target_superheat_k" double precision,
	"efficiency_class" text,
	"is_inverter_outside_test_mode" boolean NOT NULL,
	"label" text NOT NULL,
	"coil_index" smallint NOT NULL,
	"coil_name" text NOT NULL,
	"notes" text NOT NULL,
	"chosen_fault" text,
	"chosen_fault_text" text NOT NULL,
	"is_steady_state" boolean,
	"is_healthy" boolean NOT NULL,
	"unit_baseline" json,
	"check_answers" json NOT NULL,
	"vacuum_test" json,
	"readings" json NOT NULL,
	"evaluation" json NOT NULL,
	CONSTRAINT "reading_sets_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "reading_sets_company_id_version_unique" UNIQUE("company_id","version")
);
--> statement-breakpoint
CREATE TABLE "sites" (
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
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	CONSTRAINT "sites_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "sites_company_id_version_unique" UNIQUE("company_id","version")
);
--> statement-breakpoint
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
CREATE TABLE "company_counters" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pushed_items" (
	"company_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"received_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"payload_hash" text NOT NULL,
	"result" json NOT NULL,
	"losing_payload" json,
	CONSTRAINT "pushed_items_item_id_company_id_pk" PRIMARY KEY("item_id","company_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_fk" FOREIGN KEY ("user_id","company_id") REFERENCES "public"."members"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_email_users_email_fk" FOREIGN KEY ("email") REFERENCES "public"."users"("email") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_site_fk" FOREIGN KEY ("site_id","company_id") REFERENCES "public"."sites"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_reading_set_fk" FOREIGN KEY ("set_id","company_id") REFERENCES "public"."reading_sets"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_site_fk" FOREIGN KEY ("site_id","company_id") REFERENCES "public"."sites"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_site_fk" FOREIGN KEY ("site_id","company_id") REFERENCES "public"."sites"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_equipment_fk" FOREIGN KEY ("equipment_id","company_id") REFERENCES "public"."equipment"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_assignee_fk" FOREIGN KEY ("assignee","company_id") REFERENCES "public"."members"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reading_sets" ADD CONSTRAINT "reading_sets_site_fk" FOREIGN KEY ("site_id","company_id") REFERENCES "public"."sites"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reading_sets" ADD CONSTRAINT "reading_sets_equipment_fk" FOREIGN KEY ("equipment_id","company_id") REFERENCES "public"."equipment"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_site_fk" FOREIGN KEY ("site_id","company_id") REFERENCES "public"."sites"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_counters" ADD CONSTRAINT "company_counters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_company_per_user" ON "members" USING btree ("id") WHERE not "members"."deleted";--> statement-breakpoint
CREATE INDEX "equipment_site_id_index" ON "equipment" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "jobs_site_id_index" ON "jobs" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "reading_sets_site_id_index" ON "reading_sets" USING btree ("site_id") WHERE "reading_sets"."site_id" is not null;--> statement-breakpoint

-- lz4 shrinks a typical reading set to under half its size. The default method, pglz, is several times slower.
DO $$
BEGIN
  ALTER TABLE reading_sets
    ALTER readings SET STORAGE MAIN, ALTER readings SET COMPRESSION lz4,
    ALTER evaluation SET STORAGE MAIN, ALTER evaluation SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN
  RAISE NOTICE 'This PostgreSQL build has no lz4, so reading_sets uses pglz';
END
$$;
--> statement-breakpoint

-- Every reading of every set that is not deleted. is_current marks the latest revision of its slot.
CREATE VIEW readings AS
SELECT reading_set.company_id, reading_set.id AS set_id, reading.*
FROM reading_sets AS reading_set, LATERAL (
  SELECT
    id,
    slot,
    revision,
    row_number() OVER (PARTITION BY slot ORDER BY revision DESC, id DESC) = 1 AS is_current,
    "valueSI" AS value_si,
    source,
    validated,
    "isStale" AS is_stale,
    "capturedAt" AS captured_at,
    probe ->> 'name' AS probe_name,
    probe ->> 'brand' AS probe_brand,
    probe ->> 'model' AS probe_model,
    probe ->> 'firmware' AS probe_firmware
  FROM json_to_recordset(reading_set.readings) AS fields (
    id uuid, slot text, revision bigint, "valueSI" double precision, source text, validated boolean,
    "isStale" boolean, "capturedAt" timestamptz, probe json
  )
) AS reading
WHERE NOT reading_set.deleted;
--> statement-breakpoint

-- is_current is false if merged edits changed a reading after the set was last evaluated.
CREATE VIEW grades AS
SELECT
  company_id,
  id AS set_id,
  (evaluation ->> 'engineVersion')::bigint AS engine_version,
  NOT EXISTS (
    SELECT FROM readings AS reading
    WHERE reading.company_id = reading_set.company_id AND reading.set_id = reading_set.id
      AND reading.is_current AND NOT (evaluation -> 'inputReadingIds')::jsonb ? reading.id::text
  ) AS is_current,
  (evaluation #>> '{signals,superheatK}')::double precision AS superheat_k,
  (evaluation #>> '{superheat,targetK}')::double precision AS superheat_target_k,
  evaluation #>> '{superheat,grade}' AS superheat_grade,
  (evaluation #>> '{signals,subcoolingK}')::double precision AS subcooling_k,
  (evaluation #>> '{subcooling,targetK}')::double precision AS subcooling_target_k,
  evaluation #>> '{subcooling,grade}' AS subcooling_grade,
  (evaluation #>> '{grade,chargeGraded}')::boolean AS charge_graded,
  evaluation #>> '{grade,chargeDirection}' AS charge_direction,
  evaluation #>> '{grade,reason}' AS not_graded_reason,
  evaluation ->> 'chargeAdvice' AS charge_advice,
  evaluation ->> 'diagnosisStatus' AS diagnosis_status,
  evaluation #>> '{ambiguity,decidingMeasurement}' AS deciding_measurement
FROM reading_sets AS reading_set
WHERE NOT deleted;
--> statement-breakpoint

CREATE VIEW fault_ranks AS
SELECT
  reading_set.company_id,
  reading_set.id AS set_id,
  fault.rank,
  fault."faultCode" AS fault_code,
  fault."forEvidence" AS for_evidence,
  fault."againstEvidence" AS against_evidence,
  fault.checks
FROM reading_sets AS reading_set, json_to_recordset(reading_set.evaluation -> 'faultRanks') AS fault (
  rank bigint, "faultCode" text, "forEvidence" jsonb, "againstEvidence" jsonb, checks text[]
)
WHERE NOT reading_set.deleted;
--> statement-breakpoint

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
