CREATE TYPE "public"."board_background" AS ENUM('cork', 'navy', 'green', 'plum');--> statement-breakpoint
CREATE TYPE "public"."condition" AS ENUM('new', 'like_new', 'used', 'damaged');--> statement-breakpoint
CREATE TYPE "public"."wish_priority" AS ENUM('grail', 'high', 'normal');--> statement-breakpoint
CREATE TABLE "board_items" (
	"board_id" uuid NOT NULL,
	"pin_id" uuid NOT NULL,
	"owned_pin_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"is_removed" boolean NOT NULL,
	"edited_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "board_items_board_id_pin_id_pk" PRIMARY KEY("board_id","pin_id")
);
--> statement-breakpoint
CREATE TABLE "boards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"is_public" boolean NOT NULL,
	"background" "board_background" NOT NULL,
	"field_edit_times" jsonb NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "collection_entries" (
	"user_id" uuid NOT NULL,
	"pin_id" uuid NOT NULL,
	"first_revision" integer NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "collection_entries_user_id_pin_id_pk" PRIMARY KEY("user_id","pin_id")
);
--> statement-breakpoint
CREATE TABLE "collection_revisions" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"token" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "collection_revisions_user_id_revision_pk" PRIMARY KEY("user_id","revision")
);
--> statement-breakpoint
CREATE TABLE "owned_pins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"pin_id" uuid NOT NULL,
	"condition" "condition" NOT NULL,
	"quantity" integer DEFAULT 0 NOT NULL,
	"trade_quantity" integer DEFAULT 0 NOT NULL,
	"for_trade" boolean GENERATED ALWAYS AS (trade_quantity > 0) STORED NOT NULL,
	"reserved_quantity" integer DEFAULT 0 NOT NULL,
	"note" text,
	"note_edited_at" timestamp (3) with time zone,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"hidden_edited_at" timestamp (3) with time zone,
	"added_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "owned_pins_identity" UNIQUE("user_id","pin_id","condition"),
	CONSTRAINT "owned_pins_trade_quantity" CHECK ("owned_pins"."trade_quantity" between 0 and "owned_pins"."quantity"),
	CONSTRAINT "owned_pins_reserved_quantity" CHECK ("owned_pins"."reserved_quantity" between 0 and "owned_pins"."quantity")
);
--> statement-breakpoint
CREATE TABLE "stock_edits" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "stock_edits_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"pin_id" uuid NOT NULL,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"edit" jsonb NOT NULL,
	"stock_before" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wish_items" (
	"user_id" uuid NOT NULL,
	"pin_id" uuid NOT NULL,
	"priority" "wish_priority",
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wish_items_user_id_pin_id_pk" PRIMARY KEY("user_id","pin_id")
);
--> statement-breakpoint
CREATE TABLE "sync_mutations" (
	"user_id" uuid NOT NULL,
	"mutation_id" uuid NOT NULL,
	"rejection_code" text,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sync_mutations_user_id_mutation_id_pk" PRIMARY KEY("user_id","mutation_id")
);
--> statement-breakpoint
ALTER TABLE "board_items" ADD CONSTRAINT "board_items_board_id_boards_id_fk" FOREIGN KEY ("board_id") REFERENCES "public"."boards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_items" ADD CONSTRAINT "board_items_pin_id_pins_id_fk" FOREIGN KEY ("pin_id") REFERENCES "public"."pins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_items" ADD CONSTRAINT "board_items_owned_pin_id_owned_pins_id_fk" FOREIGN KEY ("owned_pin_id") REFERENCES "public"."owned_pins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boards" ADD CONSTRAINT "boards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collection_entries" ADD CONSTRAINT "collection_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collection_entries" ADD CONSTRAINT "collection_entries_pin_id_pins_id_fk" FOREIGN KEY ("pin_id") REFERENCES "public"."pins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collection_revisions" ADD CONSTRAINT "collection_revisions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owned_pins" ADD CONSTRAINT "owned_pins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owned_pins" ADD CONSTRAINT "owned_pins_pin_id_pins_id_fk" FOREIGN KEY ("pin_id") REFERENCES "public"."pins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_edits" ADD CONSTRAINT "stock_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_edits" ADD CONSTRAINT "stock_edits_pin_id_pins_id_fk" FOREIGN KEY ("pin_id") REFERENCES "public"."pins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wish_items" ADD CONSTRAINT "wish_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wish_items" ADD CONSTRAINT "wish_items_pin_id_pins_id_fk" FOREIGN KEY ("pin_id") REFERENCES "public"."pins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_mutations" ADD CONSTRAINT "sync_mutations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "board_items_owned_pin" ON "board_items" USING btree ("owned_pin_id");--> statement-breakpoint
CREATE INDEX "board_items_pin" ON "board_items" USING btree ("pin_id");--> statement-breakpoint
CREATE INDEX "boards_revision" ON "boards" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "collection_entries_revision" ON "collection_entries" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "collection_entries_first_revision" ON "collection_entries" USING btree ("user_id","first_revision");--> statement-breakpoint
CREATE INDEX "owned_pins_for_trade" ON "owned_pins" USING btree ("pin_id") WHERE "owned_pins"."trade_quantity" > 0;--> statement-breakpoint
CREATE INDEX "stock_edits_pin" ON "stock_edits" USING btree ("user_id","pin_id","edited_at");--> statement-breakpoint
CREATE INDEX "wish_items_pin" ON "wish_items" USING btree ("pin_id");