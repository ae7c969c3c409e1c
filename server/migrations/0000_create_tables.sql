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
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_site_fk" FOREIGN KEY ("site_id","company_id") REFERENCES "public"."sites"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_site_fk" FOREIGN KEY ("site_id","company_id") REFERENCES "public"."sites"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_equipment_fk" FOREIGN KEY ("equipment_id","company_id") REFERENCES "public"."equipment"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_assignee_fk" FOREIGN KEY ("assignee","company_id") REFERENCES "public"."members"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reading_sets" ADD CONSTRAINT "reading_sets_site_fk" FOREIGN KEY ("site_id","company_id") REFERENCES "public"."sites"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reading_sets" ADD CONSTRAINT "reading_sets_equipment_fk" FOREIGN KEY ("equipment_id","company_id") REFERENCES "public"."equipment"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_counters" ADD CONSTRAINT "company_counters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_company_per_user" ON "members" USING btree ("id") WHERE not "members"."deleted";--> statement-breakpoint
CREATE INDEX "equipment_site_id_index" ON "equipment" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "jobs_site_id_index" ON "jobs" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "reading_sets_site_id_index" ON "reading_sets" USING btree ("site_id") WHERE "reading_sets"."site_id" is not null;