export const safeRetries = `
ALTER TABLE children ADD "rulesRevision" bigint NOT NULL DEFAULT 0;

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
`;
