CREATE EXTENSION IF NOT EXISTS cube WITH SCHEMA public;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
--> statement-breakpoint
-- Text as it is compared: no accents, lower case, single spaces.
CREATE FUNCTION public.fold(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN btrim(regexp_replace(lower(regexp_replace(normalize($1, NFD), '[\u0300-\u036f]', '', 'g')), '\s+', ' ', 'g'));
--> statement-breakpoint
CREATE FUNCTION public.fold_each(text[]) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(SELECT public.fold(item) FROM unnest($1) AS item);
--> statement-breakpoint
-- A place on the unit sphere, where straight-line order is great-circle order. It is earthdistance's
-- ll_to_earth without that extension, which only a superuser may install.
CREATE FUNCTION public.unit_vector(lat float8, lng float8) RETURNS public.cube LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN public.cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);
