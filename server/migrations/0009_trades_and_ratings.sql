CREATE TYPE "public"."rating_subject" AS ENUM('trade', 'order');--> statement-breakpoint
CREATE TYPE "public"."trade_method" AS ENUM('postal', 'in_person');--> statement-breakpoint
CREATE TYPE "public"."trade_status" AS ENUM('offered', 'accepted', 'in_progress', 'in_review', 'completed', 'declined', 'countered', 'withdrawn', 'expired', 'cancelled');--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'complete' BEFORE 'dismiss';--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'cancel' BEFORE 'dismiss';--> statement-breakpoint
ALTER TYPE "public"."audit_target" ADD VALUE 'trade' BEFORE 'pin';--> statement-breakpoint
ALTER TYPE "public"."report_target" ADD VALUE 'trade';--> statement-breakpoint
CREATE TABLE "ratings" (
	"subject_type" "rating_subject" NOT NULL,
	"subject_id" uuid NOT NULL,
	"rater_id" uuid NOT NULL,
	"ratee_id" uuid NOT NULL,
	"is_positive" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_subject_type_subject_id_rater_id_pk" PRIMARY KEY("subject_type","subject_id","rater_id")
);
--> statement-breakpoint
CREATE TABLE "trade_items" (
	"trade_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"pin_id" uuid NOT NULL,
	"condition" "condition" NOT NULL,
	"quantity" integer NOT NULL,
	"listing_id" uuid,
	CONSTRAINT "trade_items_trade_id_user_id_pin_id_condition_pk" PRIMARY KEY("trade_id","user_id","pin_id","condition")
);
--> statement-breakpoint
CREATE TABLE "trade_sides" (
	"trade_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"address" jsonb,
	"tracking_note" text,
	"sent_at" timestamp (3) with time zone,
	"received_at" timestamp (3) with time zone,
	CONSTRAINT "trade_sides_trade_id_user_id_pk" PRIMARY KEY("trade_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "trades" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "trades_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"client_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"proposer_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"status" "trade_status" NOT NULL,
	"method" "trade_method" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trades_client_id" UNIQUE("proposer_id","client_id"),
	CONSTRAINT "trades_not_self" CHECK ("trades"."proposer_id" <> "trades"."recipient_id")
);
--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_rater_id_users_id_fk" FOREIGN KEY ("rater_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_ratee_id_users_id_fk" FOREIGN KEY ("ratee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trade_items" ADD CONSTRAINT "trade_items_trade_id_trades_id_fk" FOREIGN KEY ("trade_id") REFERENCES "public"."trades"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trade_items" ADD CONSTRAINT "trade_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trade_items" ADD CONSTRAINT "trade_items_pin_id_pins_id_fk" FOREIGN KEY ("pin_id") REFERENCES "public"."pins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trade_sides" ADD CONSTRAINT "trade_sides_trade_id_trades_id_fk" FOREIGN KEY ("trade_id") REFERENCES "public"."trades"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trade_sides" ADD CONSTRAINT "trade_sides_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_proposer_id_users_id_fk" FOREIGN KEY ("proposer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ratings_ratee" ON "ratings" USING btree ("ratee_id","is_positive");--> statement-breakpoint
CREATE INDEX "trade_sides_user" ON "trade_sides" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "trades_recipient" ON "trades" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "trades_timed" ON "trades" USING btree ("status","updated_at") WHERE "trades"."status" in ('offered', 'in_progress');