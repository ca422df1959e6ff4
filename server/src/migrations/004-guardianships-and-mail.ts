export const guardianshipsAndMail = `
ALTER TABLE children RENAME "guardianId" TO "holderId";
ALTER TABLE children
  ADD picture text,
  ADD "earlyReader" boolean,
  ADD "savedCents" bigint NOT NULL DEFAULT 0,
  ADD CONSTRAINT savings_within_balance CHECK ("savedCents" BETWEEN 0 AND greatest("balanceCents", 0));

CREATE TABLE guardianships (
  "childId" uuid REFERENCES children,
  "guardianId" uuid REFERENCES guardians,
  nickname text,
  "createdAt" timestamptz NOT NULL,
  PRIMARY KEY ("childId", "guardianId")
);
INSERT INTO guardianships SELECT id, "holderId", NULL, "createdAt" FROM children;
CREATE INDEX ON guardianships ("guardianId");

ALTER TABLE transfers ADD "guardianId" uuid;
UPDATE transfers SET "guardianId" = "holderId" FROM children WHERE children.id = "childId";
ALTER TABLE transfers ALTER "guardianId" SET NOT NULL;
-- A repeat is now answered from the transfer itself, so its note is kept in one place.
UPDATE outcomes SET result = NULL WHERE scope = 'transfer' AND result IS NOT NULL;

ALTER TABLE pairing_codes ADD "guardianId" uuid REFERENCES guardians;
UPDATE pairing_codes SET "guardianId" = "holderId" FROM children WHERE children.id = "childId";
ALTER TABLE pairing_codes ALTER "guardianId" SET NOT NULL;
CREATE INDEX ON pairing_codes ("expiresAt") WHERE replaced;

ALTER TABLE guardians ADD "detailsAsOf" timestamptz, SET (fillfactor = 70);

CREATE TABLE mails (
  id uuid PRIMARY KEY,
  address text NOT NULL,
  subject text NOT NULL,
  text text NOT NULL,
  "aboutId" uuid,
  failures integer NOT NULL,
  "dueAt" timestamptz NOT NULL
);
CREATE INDEX ON mails ("dueAt");
CREATE INDEX ON mails (address);

CREATE TABLE recent_mails (
  "childId" uuid REFERENCES children,
  topic text,
  times jsonb NOT NULL,
  PRIMARY KEY ("childId", topic)
);

UPDATE sessions SET "pushToken" = NULL WHERE EXISTS (
  SELECT FROM sessions newer WHERE newer."pushToken" = sessions."pushToken"
    AND (newer."createdAt", newer.id) > (sessions."createdAt", sessions.id));
-- A token may be too long for a unique index. Deferrable lets one statement move it between two rows.
ALTER TABLE sessions ADD CONSTRAINT one_sign_in_per_push_token EXCLUDE USING hash ("pushToken" WITH =) DEFERRABLE;
CREATE INDEX ON sessions ("lastUsedAt") WHERE "childId" IS NULL;

ALTER TABLE uploads ADD attached boolean NOT NULL DEFAULT false;
ALTER TABLE uploads ADD size integer;
UPDATE uploads SET size = octet_length(content);
ALTER TABLE uploads ALTER size SET NOT NULL;
UPDATE uploads SET attached = true
  WHERE id IN (SELECT "audioId" FROM justifications UNION SELECT "photoId" FROM justifications);
CREATE INDEX ON uploads ("uploadedAt") WHERE NOT attached;
`;
