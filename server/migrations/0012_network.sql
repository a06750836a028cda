ALTER TABLE "treatments" ADD COLUMN "own_outcomes" jsonb DEFAULT '[]'::jsonb NOT NULL;
--> statement-breakpoint
-- A rating counts only while its member has a completed treatment with the provider.
UPDATE providers SET (rating_avg, rating_count) = (
  SELECT coalesce(round(avg(stars), 1), 0), count(*) FROM ratings
  WHERE ratings.provider_id = providers.id AND EXISTS (
    SELECT FROM treatments
    WHERE (member_id, provider_id, status) = (ratings.member_id, ratings.provider_id, 'completed')
  )
) WHERE rating_count > 0;
