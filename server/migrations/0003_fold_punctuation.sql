-- Text as it is compared: no accents or apostrophes, lower case, and single spaces, in place of hyphens too.
CREATE OR REPLACE FUNCTION public.fold(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN btrim(regexp_replace(
  lower(regexp_replace(normalize($1, NFD), '[\u0300-\u036f''`\u00b4\u2018\u2019]', '', 'g')),
  '[\s\u2010-\u2015-]+', ' ', 'g'));
--> statement-breakpoint
-- A generated column is worked out again when its source is set.
UPDATE members SET name = name WHERE search_name <> public.fold(search_name);
--> statement-breakpoint
UPDATE providers SET name = name, city = city, specialties = specialties
WHERE search_name <> public.fold(name) OR search_city <> public.fold(city)
  OR search_specialties <> public.fold_each(specialties);
