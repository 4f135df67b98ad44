CREATE TABLE "matcher_vocabularies" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "matcher_vocabularies_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"feature_version" integer NOT NULL,
	"training_image_count" integer NOT NULL,
	"content" "bytea" NOT NULL,
	"is_complete" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pin_image_features" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pin_image_features_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"vocabulary_id" integer NOT NULL,
	"pin_image_id" uuid NOT NULL,
	"records" "bytea" NOT NULL,
	"template" "bytea" NOT NULL,
	CONSTRAINT "pin_image_features_image_unique" UNIQUE("pin_image_id","vocabulary_id")
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"matches" jsonb NOT NULL,
	"has_image" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pin_image_features" ADD CONSTRAINT "pin_image_features_vocabulary_id_matcher_vocabularies_id_fk" FOREIGN KEY ("vocabulary_id") REFERENCES "public"."matcher_vocabularies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_image_features" ADD CONSTRAINT "pin_image_features_pin_image_id_pin_images_id_fk" FOREIGN KEY ("pin_image_id") REFERENCES "public"."pin_images"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pin_image_features_vocabulary" ON "pin_image_features" USING btree ("vocabulary_id","id");--> statement-breakpoint
CREATE INDEX "scans_user" ON "scans" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "scans_with_image" ON "scans" USING btree ("created_at") WHERE "scans"."has_image";