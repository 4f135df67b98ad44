DROP INDEX "feed_events_newest";--> statement-breakpoint
DROP INDEX "owned_pins_newest";--> statement-breakpoint
DROP INDEX "owned_pins_newest_for_trade";--> statement-breakpoint
DROP INDEX "feed_events_actor";--> statement-breakpoint
CREATE INDEX "feed_events_created_at" ON "feed_events" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "owned_pins_newest" ON "owned_pins" USING btree ("user_id","added_at","id");--> statement-breakpoint
CREATE INDEX "owned_pins_newest_for_trade" ON "owned_pins" USING btree ("user_id","added_at","id") WHERE "owned_pins"."trade_quantity" > 0;--> statement-breakpoint
CREATE INDEX "feed_events_actor" ON "feed_events" USING btree ("actor_id","created_at","id");