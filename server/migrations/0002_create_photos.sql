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
ALTER TABLE "photos" ADD CONSTRAINT "photos_site_fk" FOREIGN KEY ("site_id","company_id") REFERENCES "public"."sites"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_reading_set_fk" FOREIGN KEY ("set_id","company_id") REFERENCES "public"."reading_sets"("id","company_id") ON DELETE no action ON UPDATE no action;