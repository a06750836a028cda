DROP INDEX "providers_name";--> statement-breakpoint
DROP INDEX "providers_city";--> statement-breakpoint
CREATE INDEX "chats_inbox" ON "chats" USING btree (coalesce(date_part('epoch', waiting_since at time zone 'UTC') - 1e11, 1e11 - date_part('epoch', last_at at time zone 'UTC')),"member_id");--> statement-breakpoint
CREATE INDEX "members_name" ON "members" USING btree (search_name collate "C","id");--> statement-breakpoint
CREATE INDEX "providers_active_name" ON "providers" USING btree (search_name collate "C","id") WHERE active;--> statement-breakpoint
CREATE INDEX "providers_active_city" ON "providers" USING btree ("search_city","uf",search_name collate "C","id") WHERE active;