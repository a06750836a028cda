ALTER TABLE "requests"
  ADD COLUMN "lines" jsonb,
  ADD COLUMN "terms" jsonb,
  ADD COLUMN "estimated_centavos" integer,
  ADD COLUMN "payment_state" text,
  ADD COLUMN "reanalysis_of" uuid,
  ADD COLUMN "staff_notes" jsonb DEFAULT '[]'::jsonb NOT NULL,
  DROP CONSTRAINT "requests_protocol_unique";
--> statement-breakpoint
-- A stored request takes today's terms, as those of its filing were not kept. Its procedures and teeth pair up as in
-- a new request, and what was approved is shared among the lines by their reference values.
UPDATE "requests" SET
  "payment_state" = CASE
    WHEN requests.status = 'paid' THEN 'paid'
    WHEN batch_number IS NOT NULL THEN 'batched'
    WHEN requests.status = 'approved' AND type = 'refund' THEN 'waiting'
  END,
  ("terms", "lines") = (
    WITH listed AS (
      SELECT code, place, waiting_days, yearly_limit, reference_centavos,
        coalesce(coverage.name, (SELECT min(name) FROM coverage WHERE procedure_code = code), code) AS name,
        -- Most of diagnosis, prevention, gum care and orthodontics is for the whole mouth.
        code !~ '^(81(?!000421)|84(?!0000(58|74))|853000(?!20)|86)' AS per_tooth
      FROM jsonb_array_elements_text(procedure_codes) WITH ORDINALITY codes (code, place)
      LEFT JOIN coverage ON coverage.plan_id = plans.id AND procedure_code = code
    ), shape AS (
      SELECT count(*) AS total, jsonb_array_length(teeth) AS named, count(*) FILTER (WHERE per_tooth) AS toothed,
        count(DISTINCT code) FILTER (WHERE per_tooth) AS kinds, min(place) FILTER (WHERE per_tooth) AS first_place
      FROM listed
    ), paired AS (
      SELECT place, place AS line, teeth -> (CASE
        WHEN total = named THEN place
        WHEN NOT per_tooth THEN NULL
        WHEN kinds = 1 OR toothed = named THEN count(*) FILTER (WHERE per_tooth) OVER (ORDER BY place)
        WHEN named = 1 THEN 1
      END - 1)::integer AS tooth
      FROM listed, shape
      UNION ALL
      SELECT first_place, total + spare, teeth -> spare::integer
      FROM shape, generate_series(toothed, named - 1) spare WHERE kinds = 1 AND total <> named
    ), weighed AS (
      SELECT line, code, name, tooth, weight, sum(weight) OVER (ORDER BY line) AS so_far, sum(weight) OVER () AS whole
      FROM paired JOIN listed USING (place),
        LATERAL (SELECT greatest(coalesce(reference_centavos, amount_centavos), 1)::numeric AS weight) weights
    )
    SELECT
      jsonb_build_object(
        'planName', plans.name, 'capBRL', round(plans.cap_centavos / 100.0, 2), 'coverageStart', members.coverage_start,
        'procedures', (
          SELECT jsonb_agg(DISTINCT jsonb_build_object(
            'procedureCode', code, 'name', name, 'waitingDays', coalesce(waiting_days, 0), 'yearlyLimit', yearly_limit,
            'referenceValueBRL', round(reference_centavos / 100.0, 2)
          )) FROM listed)),
      (SELECT jsonb_agg(jsonb_build_object(
        'procedureCode', code, 'tooth', tooth, 'name', name, 'estimatedCentavos', NULL, 'cause', NULL,
        'approvedCentavos', round(approved_centavos * so_far / whole) - round(approved_centavos * (so_far - weight) / whole)
      ) ORDER BY line) FROM weighed)
  )
FROM members
JOIN contracts ON contracts.id = members.contract_id
JOIN plans ON plans.id = contracts.plan_id
WHERE members.id = requests.member_id;
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"request_id" uuid NOT NULL,
	"batch_number" integer,
	"payee_id" text NOT NULL,
	"centavos" integer NOT NULL,
	"bank" jsonb,
	"pix_key" text,
	"pix_key_type" text,
	"marks" text[] NOT NULL,
	"state" text NOT NULL,
	"reason" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"settled_at" timestamp(3) with time zone
);
--> statement-breakpoint
INSERT INTO "payments" (
  request_id, batch_number, payee_id, centavos, bank, pix_key, pix_key_type, marks, state, created_at, settled_at
)
SELECT requests.id, batch_number, filed_by, approved_centavos, nullif(bank, 'null'), pix_key, pix_key_type,
  CASE WHEN pix_key_type = 'cpf' AND pix_key <> members.cpf THEN ARRAY['foreign_cpf_key'] ELSE '{}' END,
  payment_state, coalesce(batches.created_at, (history -> -1 ->> 'at')::timestamptz),
  CASE WHEN payment_state = 'paid' THEN (history -> -1 ->> 'at')::timestamptz END
FROM requests
JOIN members ON members.id = filed_by
LEFT JOIN batches ON batches.number = batch_number
WHERE payment_state IN ('batched', 'paid')
ORDER BY protocol;
--> statement-breakpoint
ALTER TABLE "requests"
  ALTER COLUMN "lines" SET NOT NULL,
  ALTER COLUMN "terms" SET NOT NULL,
  DROP COLUMN "batch_number";
--> statement-breakpoint
CREATE TABLE "request_viewers" (
	"request_id" uuid NOT NULL,
	"staff_id" text NOT NULL,
	"staff_name" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "request_viewers_request_id_staff_id_pk" PRIMARY KEY("request_id","staff_id")
);
--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_batch_number_batches_number_fk" FOREIGN KEY ("batch_number") REFERENCES "public"."batches"("number") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_payee_id_members_id_fk" FOREIGN KEY ("payee_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_reanalysis_of_requests_id_fk" FOREIGN KEY ("reanalysis_of") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "payments_batch" ON "payments" USING btree ("batch_number");
--> statement-breakpoint
CREATE INDEX "payments_payee" ON "payments" USING btree ("payee_id");
--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_live" ON "payments" USING btree ("request_id") WHERE state in ('batched', 'paid');
--> statement-breakpoint
CREATE UNIQUE INDEX "requests_protocol" ON "requests" USING btree (reverse(protocol) text_pattern_ops);
--> statement-breakpoint
CREATE INDEX "requests_dentist" ON "requests" USING gin (public.fold(provider_name || ' ' || provider_cro || coalesce(' ' || provider_tax_id, '')) gin_trgm_ops);
--> statement-breakpoint
CREATE INDEX "requests_approved" ON "requests" USING btree ("member_id") WHERE approved_centavos > 0;
--> statement-breakpoint
CREATE INDEX "requests_unbatched" ON "requests" USING btree ("due_date") WHERE payment_state = 'waiting';
--> statement-breakpoint
CREATE INDEX "requests_reanalysis" ON "requests" USING btree ("reanalysis_of") WHERE reanalysis_of is not null;
--> statement-breakpoint
CREATE UNIQUE INDEX "requests_one_live_reanalysis" ON "requests" USING btree ("reanalysis_of") WHERE reanalysis_of is not null and status in ('submitted', 'in_review', 'pending_docs');
--> statement-breakpoint
ANALYZE "requests", "payments";
