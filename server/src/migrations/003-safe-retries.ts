export const safeRetries = String.raw`
ALTER TABLE children ADD "rulesRevision" bigint NOT NULL DEFAULT 0, ADD "rulesSeries" jsonb;

ALTER TABLE pairing_codes
  DROP CONSTRAINT pairing_codes_pkey,
  DROP CONSTRAINT pairing_codes_code_key,
  ADD PRIMARY KEY (code),
  ADD replaced boolean NOT NULL DEFAULT false,
  ADD "deviceId" uuid;
CREATE INDEX ON pairing_codes ("childId");
ALTER TABLE sessions ADD "nextTokenDigest" text UNIQUE;

ALTER TABLE requests ADD picture text;
ALTER TABLE justifications
  ADD picture text,
  DROP CONSTRAINT justifications_check,
  ADD CONSTRAINT says_something CHECK (num_nonnulls(text, picture, "audioId", "photoId") > 0);

CREATE FUNCTION pg_temp.visible_line(text) RETURNS text LANGUAGE sql AS $body$
  SELECT coalesce(nullif(trim(regexp_replace(
    regexp_replace($1, '[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f]', '', 'g'),
    '[\u0001-\u0020\u0085\u2028\u2029]+', ' ', 'g')), ''), '?')
$body$;
UPDATE children SET "firstName" = pg_temp.visible_line("firstName"), revision = revision + 1
  WHERE "firstName" <> pg_temp.visible_line("firstName");
UPDATE cards SET "nameOnCard" = pg_temp.visible_line("nameOnCard") WHERE state = 'requested';
`;
