CREATE TABLE "receipt_readings" (
	"url" text PRIMARY KEY NOT NULL,
	"read_for" text NOT NULL,
	"read_at" timestamp(3) with time zone NOT NULL,
	"provider_name" text,
	"provider_tax_id" text,
	"provider_cro" text,
	"serial" text,
	"service_date" date,
	"amount_centavos" integer,
	"member_id" text,
	"patient_ids" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"stranger_cpf" text,
	"lines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"teeth" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"suggested_codes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	"needs_password" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "receipt_readings" ADD CONSTRAINT "receipt_readings_url_uploads_url_fk" FOREIGN KEY ("url") REFERENCES "public"."uploads"("url") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "receipt_readings_member" ON "receipt_readings" USING btree ("read_for","read_at");--> statement-breakpoint
CREATE INDEX "receipt_readings_invoice" ON "receipt_readings" USING btree ("provider_tax_id","serial");
