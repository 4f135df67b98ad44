CREATE TYPE "public"."edition_type" AS ENUM('open', 'limited', 'limited_release', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."value_source" AS ENUM('import', 'sales');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('collector', 'moderator');--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "characters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"sort_name" text GENERATED ALWAYS AS (normalize_search_text(name)) STORED NOT NULL,
	"name_vector" "tsvector" GENERATED ALWAYS AS (to_search_vector(name)) STORED NOT NULL,
	"pin_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "characters_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "market_values" (
	"pin_id" uuid NOT NULL,
	"source" "value_source" NOT NULL,
	"median_cents" integer NOT NULL,
	"low_cents" integer NOT NULL,
	"high_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"sample_count" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "market_values_pin_id_source_pk" PRIMARY KEY("pin_id","source")
);
--> statement-breakpoint
CREATE TABLE "pin_characters" (
	"pin_id" uuid NOT NULL,
	"character_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "pin_characters_pin_id_character_id_pk" PRIMARY KEY("pin_id","character_id")
);
--> statement-breakpoint
CREATE TABLE "pin_images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pin_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"content_hash" text NOT NULL,
	"image_key" text NOT NULL,
	"thumbnail_key" text NOT NULL,
	"greyscale_thumbnail_key" text NOT NULL,
	"is_opaque" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pin_images_pin_content_unique" UNIQUE("pin_id","content_hash")
);
--> statement-breakpoint
CREATE TABLE "pin_sets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"sort_name" text GENERATED ALWAYS AS (normalize_search_text(name)) STORED NOT NULL,
	"name_vector" "tsvector" GENERATED ALWAYS AS (to_search_vector(name)) STORED NOT NULL,
	"series_id" uuid,
	"declared_pin_count" integer,
	"pin_count" integer DEFAULT 0 NOT NULL,
	"release_date" text DEFAULT '' NOT NULL,
	CONSTRAINT "pin_sets_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "pins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"import_key" text,
	"external_id" text,
	"name" text NOT NULL,
	"sort_name" text GENERATED ALWAYS AS (normalize_search_text(name)) STORED NOT NULL,
	"name_vector" "tsvector" GENERATED ALWAYS AS (to_search_vector(name)) STORED NOT NULL,
	"set_id" uuid,
	"series_id" uuid,
	"release_date" text,
	"edition_type" "edition_type" DEFAULT 'unknown' NOT NULL,
	"edition_size" integer,
	"origin" text,
	"description" text,
	"market_value" jsonb,
	"group_names" text DEFAULT '' NOT NULL,
	"search_vector" "tsvector" GENERATED ALWAYS AS (to_search_vector(name || ' ' || group_names || ' ' || coalesce(external_id, ''))) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revision" bigserial NOT NULL,
	CONSTRAINT "pins_import_key_unique" UNIQUE("import_key")
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"term" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "series" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"sort_name" text GENERATED ALWAYS AS (normalize_search_text(name)) STORED NOT NULL,
	"name_vector" "tsvector" GENERATED ALWAYS AS (to_search_vector(name)) STORED NOT NULL,
	"pin_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "series_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"role" "role" DEFAULT 'collector' NOT NULL,
	"handle" text,
	"display_name" text,
	"avatar_url" text,
	"bio" text DEFAULT '' NOT NULL,
	"country" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle"),
	CONSTRAINT "users_profile_complete" CHECK ("users"."handle" is null or ("users"."display_name" is not null and "users"."country" is not null))
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "market_values" ADD CONSTRAINT "market_values_pin_id_pins_id_fk" FOREIGN KEY ("pin_id") REFERENCES "public"."pins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_characters" ADD CONSTRAINT "pin_characters_pin_id_pins_id_fk" FOREIGN KEY ("pin_id") REFERENCES "public"."pins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_characters" ADD CONSTRAINT "pin_characters_character_id_characters_id_fk" FOREIGN KEY ("character_id") REFERENCES "public"."characters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_images" ADD CONSTRAINT "pin_images_pin_id_pins_id_fk" FOREIGN KEY ("pin_id") REFERENCES "public"."pins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_sets" ADD CONSTRAINT "pin_sets_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pins" ADD CONSTRAINT "pins_set_id_pin_sets_id_fk" FOREIGN KEY ("set_id") REFERENCES "public"."pin_sets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pins" ADD CONSTRAINT "pins_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "characters_pin_count" ON "characters" USING btree ("pin_count","id");--> statement-breakpoint
CREATE INDEX "characters_search" ON "characters" USING gin ("name_vector");--> statement-breakpoint
CREATE INDEX "pin_characters_character" ON "pin_characters" USING btree ("character_id","pin_id");--> statement-breakpoint
CREATE INDEX "pin_images_content_hash" ON "pin_images" USING btree ("content_hash");--> statement-breakpoint
CREATE INDEX "pin_sets_release_date" ON "pin_sets" USING btree ("release_date","id");--> statement-breakpoint
CREATE INDEX "pin_sets_series" ON "pin_sets" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "pin_sets_search" ON "pin_sets" USING gin ("name_vector");--> statement-breakpoint
CREATE INDEX "pins_newest" ON "pins" USING btree (coalesce("release_date", ''),"id");--> statement-breakpoint
CREATE INDEX "pins_oldest" ON "pins" USING btree (coalesce("release_date", '9999'),"id");--> statement-breakpoint
CREATE INDEX "pins_value" ON "pins" USING btree (coalesce(("market_value" ->> 'medianCents')::integer, 0),"id");--> statement-breakpoint
CREATE INDEX "pins_sort_name" ON "pins" USING btree ("sort_name","id");--> statement-breakpoint
CREATE INDEX "pins_set" ON "pins" USING btree ("set_id");--> statement-breakpoint
CREATE INDEX "pins_series" ON "pins" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "pins_revision" ON "pins" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "pins_search" ON "pins" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "search_terms_prefix" ON "search_terms" USING btree ("term" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "search_terms_trigram" ON "search_terms" USING gin ("term" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "series_sort_name" ON "series" USING btree ("sort_name","id");--> statement-breakpoint
CREATE INDEX "series_search" ON "series" USING gin ("name_vector");--> statement-breakpoint
CREATE INDEX "uploads_user" ON "uploads" USING btree ("user_id");