CREATE SEQUENCE "public"."protocol_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 999999 START WITH 1 CACHE 1 CYCLE;--> statement-breakpoint
CREATE TABLE "access_codes" (
	"cpf" text NOT NULL,
	"source" text NOT NULL,
	"hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "access_codes_cpf_source_pk" PRIMARY KEY("cpf","source")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"staff_id" text NOT NULL,
	"staff_name" text NOT NULL,
	"action" text NOT NULL,
	"member_id" text,
	"target" text
);
--> statement-breakpoint
CREATE TABLE "auth_codes" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_clients" (
	"client_id" text PRIMARY KEY NOT NULL,
	"skip_consent" boolean NOT NULL,
	"token_endpoint_auth_method" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_logins" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"user_id" text NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "auth_logins_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "auth_passwords" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"user_id" text NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text NOT NULL,
	CONSTRAINT "auth_passwords_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"token" text NOT NULL,
	"user_id" text NOT NULL,
	"client_id" text NOT NULL,
	"session_id" text,
	"authorization_code_id" text,
	"scopes" text[],
	"expires_at" timestamp (3) with time zone NOT NULL,
	"confirmation" jsonb,
	CONSTRAINT "auth_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "auth_users" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"cpf" text,
	"staff_email" text,
	"role" text,
	"disabled" boolean DEFAULT false NOT NULL,
	"totp_secret" text,
	"last_totp_step" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "auth_users_email_unique" UNIQUE("email"),
	CONSTRAINT "auth_users_cpf_unique" UNIQUE("cpf"),
	CONSTRAINT "auth_users_staffEmail_unique" UNIQUE("staff_email"),
	CONSTRAINT "auth_users_kind" CHECK ((cpf is null) <> (role is null))
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" bigserial NOT NULL,
	"member_id" text NOT NULL,
	"sender" text NOT NULL,
	"text" text NOT NULL,
	"attachment_url" text,
	"read" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chats" (
	"member_id" text PRIMARY KEY NOT NULL,
	"last_text" text NOT NULL,
	"last_at" timestamp(3) with time zone NOT NULL,
	"waiting_since" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "glossary" (
	"id" text PRIMARY KEY NOT NULL,
	"term" text NOT NULL,
	"definition" text NOT NULL,
	"related" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"is_seeded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" text PRIMARY KEY NOT NULL,
	"cpf" text NOT NULL,
	"name" text NOT NULL,
	"social_name" text,
	"birth_date" date NOT NULL,
	"role" text NOT NULL,
	"holder_id" text,
	"contract_id" text NOT NULL,
	"card_number" text NOT NULL,
	"cns" text,
	"coverage_start" date,
	"valid_until" date NOT NULL,
	"cep" text,
	"street" text,
	"number" text,
	"complement" text,
	"district" text,
	"city" text,
	"uf" text,
	"email" text,
	"mobile" text,
	"edited_fields" text[] DEFAULT '{}' NOT NULL,
	"notify_enabled" boolean DEFAULT true NOT NULL,
	"push_token" text,
	"search_name" text GENERATED ALWAYS AS (public.fold(name || coalesce(' ' || social_name, ''))) STORED,
	CONSTRAINT "members_cpf_unique" UNIQUE("cpf")
);
--> statement-breakpoint
CREATE TABLE "providers" (
	"id" text PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"cro" text,
	"specialties" text[] NOT NULL,
	"cep" text,
	"street" text,
	"number" text,
	"complement" text,
	"district" text,
	"city" text,
	"uf" text,
	"lat" double precision,
	"lng" double precision,
	"phone" text,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"position" "cube" GENERATED ALWAYS AS (public.unit_vector(lat, lng)) STORED,
	"search_name" text GENERATED ALWAYS AS (public.fold(name)) STORED,
	"search_city" text GENERATED ALWAYS AS (public.fold(city)) STORED,
	"search_specialties" text[] GENERATED ALWAYS AS (public.fold_each(specialties)) STORED
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"stars" integer NOT NULL,
	"comment" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "ratings_one_each" UNIQUE("provider_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"member_id" text NOT NULL,
	"ref_id" text NOT NULL,
	"happening" jsonb NOT NULL,
	"read" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contracts" (
	"id" text PRIMARY KEY NOT NULL,
	"number" text,
	"segment" text NOT NULL,
	"plan_id" text NOT NULL,
	"company_name" text,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coverage" (
	"id" text PRIMARY KEY NOT NULL,
	"plan_id" text NOT NULL,
	"procedure_code" text NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"waiting_days" integer NOT NULL,
	"yearly_limit" integer,
	"reimbursable" boolean NOT NULL,
	"reference_centavos" integer,
	CONSTRAINT "coverage_plan_procedure" UNIQUE("plan_id","procedure_code")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"reimbursement_covered" boolean NOT NULL,
	"cap_centavos" integer,
	"ans_product_number" text,
	"coverage_area" text
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"url" text NOT NULL,
	"request_id" uuid NOT NULL,
	CONSTRAINT "attachments_url_request_id_pk" PRIMARY KEY("url","request_id")
);
--> statement-breakpoint
CREATE TABLE "batches" (
	"number" integer PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"paid_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL,
	"protocol" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"member_id" text NOT NULL,
	"filed_by" text NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"provider_name" text NOT NULL,
	"provider_cro" text NOT NULL,
	"provider_tax_id" text,
	"procedure_codes" jsonb NOT NULL,
	"teeth" jsonb NOT NULL,
	"service_date" date,
	"amount_centavos" integer NOT NULL,
	"bank" jsonb,
	"pix_key" text,
	"pix_key_type" text,
	"attachment_urls" jsonb NOT NULL,
	"approved_centavos" integer,
	"approved_on" date,
	"reason" text,
	"prior_request_id" uuid,
	"batch_number" integer,
	"history" jsonb NOT NULL,
	"due_date" date NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "requests_protocol_unique" UNIQUE("protocol")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "treatments" (
	"id" text PRIMARY KEY NOT NULL,
	"member_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"procedures" jsonb NOT NULL,
	"status" text NOT NULL,
	"history" jsonb NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"url" text PRIMARY KEY NOT NULL,
	"uploader" text NOT NULL,
	"sha256" text NOT NULL,
	"size" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "auth_logins" ADD CONSTRAINT "auth_logins_user_id_auth_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_passwords" ADD CONSTRAINT "auth_passwords_user_id_auth_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_auth_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_session_id_auth_logins_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."auth_logins"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_attachment_url_uploads_url_fk" FOREIGN KEY ("attachment_url") REFERENCES "public"."uploads"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chats" ADD CONSTRAINT "chats_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_holder_id_members_id_fk" FOREIGN KEY ("holder_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coverage" ADD CONSTRAINT "coverage_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_url_uploads_url_fk" FOREIGN KEY ("url") REFERENCES "public"."uploads"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_filed_by_members_id_fk" FOREIGN KEY ("filed_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_prior_request_id_requests_id_fk" FOREIGN KEY ("prior_request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_batch_number_batches_number_fk" FOREIGN KEY ("batch_number") REFERENCES "public"."batches"("number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "treatments" ADD CONSTRAINT "treatments_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "treatments" ADD CONSTRAINT "treatments_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_member" ON "audit" USING btree ("member_id","id");--> statement-breakpoint
CREATE INDEX "auth_codes_identifier" ON "auth_codes" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "auth_logins_user" ON "auth_logins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_user" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_login" ON "auth_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_code" ON "auth_tokens" USING btree ("authorization_code_id");--> statement-breakpoint
CREATE INDEX "chat_messages_member" ON "chat_messages" USING btree ("member_id","position");--> statement-breakpoint
CREATE INDEX "chat_messages_attachment" ON "chat_messages" USING btree ("attachment_url") WHERE attachment_url is not null;--> statement-breakpoint
CREATE INDEX "members_holder" ON "members" USING btree ("holder_id");--> statement-breakpoint
CREATE INDEX "members_contract" ON "members" USING btree ("contract_id");--> statement-breakpoint
CREATE INDEX "members_card" ON "members" USING btree ("card_number");--> statement-breakpoint
CREATE INDEX "members_search" ON "members" USING gin ("search_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "providers_position" ON "providers" USING gist ("position") WHERE active and position is not null;--> statement-breakpoint
CREATE INDEX "providers_search" ON "providers" USING gin ("search_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "providers_name" ON "providers" USING btree (search_name collate "C","id");--> statement-breakpoint
CREATE INDEX "providers_city" ON "providers" USING btree ("search_city","uf",search_name collate "C","id");--> statement-breakpoint
CREATE INDEX "providers_cep" ON "providers" USING btree (cep collate "C");--> statement-breakpoint
CREATE INDEX "notifications_member" ON "notifications" USING btree ("member_id","id");--> statement-breakpoint
CREATE INDEX "requests_member" ON "requests" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_queue" ON "requests" USING btree ("status","due_date","protocol");--> statement-breakpoint
CREATE INDEX "requests_batch" ON "requests" USING btree ("batch_number") WHERE batch_number is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "requests_one_live_refund" ON "requests" USING btree ("prior_request_id") WHERE prior_request_id is not null and status not in ('denied', 'cancelled');--> statement-breakpoint
CREATE INDEX "treatments_member" ON "treatments" USING btree ("member_id","started_at","id");--> statement-breakpoint
CREATE INDEX "uploads_uploader" ON "uploads" USING btree ("uploader","created_at");--> statement-breakpoint
CREATE INDEX "uploads_content" ON "uploads" USING btree ("sha256");