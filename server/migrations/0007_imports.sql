CREATE TABLE "last_import" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"staff_name" text NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"report" jsonb,
	"refusal" jsonb
);
--> statement-breakpoint
ALTER TABLE "coverage" ADD COLUMN "active" boolean DEFAULT true NOT NULL;
--> statement-breakpoint
ALTER TABLE "treatments" ADD COLUMN "overruled_status" text;
--> statement-breakpoint
-- An agent's step has an audit entry of the same instant. The last step without one is what a file said.
UPDATE "treatments" SET "overruled_status" = (
  SELECT step ->> 'status' FROM jsonb_array_elements(history) WITH ORDINALITY steps(step, position)
  WHERE (step ->> 'at')::timestamptz <> ALL(edits.instants)
  ORDER BY position DESC LIMIT 1)
FROM (SELECT target, array_agg(at) AS instants FROM audit WHERE action = 'treatment.status' GROUP BY target) edits
WHERE edits.target = treatments.id AND treatments.updated_at = ANY(edits.instants);
--> statement-breakpoint
DROP INDEX "members_card";
--> statement-breakpoint
CREATE INDEX "members_card_key" ON "members" USING btree (ltrim(upper(translate(card_number, ' ./-', '')), '0'));
