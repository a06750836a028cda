ALTER TABLE "members" ADD COLUMN "ended_on" date;
--> statement-breakpoint
ALTER TABLE "audit" ADD COLUMN "details" jsonb;
--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "holder_id" text;
--> statement-breakpoint
-- What a dependent filed alone was filed under the next holder who filed for them, or else under today's.
UPDATE "requests" SET "holder_id" = coalesce(
  (SELECT later.filed_by FROM requests later
   WHERE later.member_id = requests.member_id AND later.filed_by <> later.member_id
     AND later.created_at >= requests.created_at
   ORDER BY later.created_at LIMIT 1),
  members.holder_id)
FROM members
WHERE members.id = requests.member_id AND (members.holder_id IS NOT NULL OR requests.filed_by <> requests.member_id);
--> statement-breakpoint
CREATE INDEX "requests_filer" ON "requests" USING btree ("filed_by") WHERE filed_by <> member_id;
--> statement-breakpoint
CREATE TABLE "address_uses" (
	"email" text NOT NULL,
	"member_id" text NOT NULL,
	"family_id" text NOT NULL,
	"is_typed" boolean NOT NULL,
	CONSTRAINT "address_uses_email_member_id_family_id_is_typed_pk" PRIMARY KEY("email","member_id","family_id","is_typed")
);
--> statement-breakpoint
CREATE TABLE "code_addresses" (
	"member_id" text PRIMARY KEY NOT NULL,
	"email" text
);
--> statement-breakpoint
ALTER TABLE "code_addresses" ADD CONSTRAINT "code_addresses_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
INSERT INTO "address_uses"
SELECT lower(email), id, coalesce(holder_id, id), 'email' = any(edited_fields) FROM members WHERE email IS NOT NULL;
--> statement-breakpoint
-- The address that a member typed over was not kept. It may be the one that a relative, or a former one, still has.
INSERT INTO "address_uses"
SELECT lower(kin.email), editor.id, coalesce(editor.holder_id, editor.id), false
FROM members editor
JOIN (
  SELECT coalesce(holder_id, id) AS family_id, id AS member_id FROM members
  UNION SELECT filed_by, member_id FROM requests WHERE filed_by <> member_id
) ties ON ties.family_id = coalesce(editor.holder_id, editor.id)
JOIN members kin ON kin.id = ties.member_id AND kin.id <> editor.id
WHERE 'email' = any(editor.edited_fields) AND kin.email IS NOT NULL AND NOT 'email' = any(kin.edited_fields)
ON CONFLICT DO NOTHING;
--> statement-breakpoint
-- Nobody confirmed what was typed in the app, and a code already mailed may have gone to the wrong person.
INSERT INTO "code_addresses" ("member_id") SELECT id FROM members WHERE 'email' = any(edited_fields);
--> statement-breakpoint
DELETE FROM "access_codes" WHERE source = 'mail';
