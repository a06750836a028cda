ALTER TABLE "uploads" ADD COLUMN "stored_sha256" text;
