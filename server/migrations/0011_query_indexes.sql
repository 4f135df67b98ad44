DROP INDEX "pins_series";--> statement-breakpoint
DROP INDEX "listings_price";--> statement-breakpoint
CREATE INDEX "cart_items_listing" ON "cart_items" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "pins_series_newest" ON "pins" USING btree ("series_id",coalesce("release_date", ''),"id");--> statement-breakpoint
CREATE INDEX "pins_external_id" ON "pins" USING btree ("external_id");--> statement-breakpoint
CREATE INDEX "pins_name_search" ON "pins" USING gin ("name_vector");--> statement-breakpoint
CREATE INDEX "listings_price_low" ON "listings" USING btree (coalesce("price_cents", 2147483647),"id") WHERE "listings"."status" = 'active';--> statement-breakpoint
CREATE INDEX "listings_price_high" ON "listings" USING btree (coalesce("price_cents", 0),"id") WHERE "listings"."status" = 'active';--> statement-breakpoint
CREATE INDEX "listings_owned_pin" ON "listings" USING btree ("owned_pin_id");