DROP INDEX "wish_items_pin";--> statement-breakpoint
CREATE INDEX "listings_pin_for_trade" ON "listings" USING btree ("pin_id") WHERE "listings"."status" = 'active' and "listings"."kind" <> 'sale';--> statement-breakpoint
CREATE INDEX "users_inactive" ON "users" USING btree ("id") WHERE ("users"."handle" is null or "users"."deleted_at" is not null or "users"."suspended_at" is not null);--> statement-breakpoint
CREATE INDEX "wish_items_pin" ON "wish_items" USING btree ("pin_id","user_id","priority");