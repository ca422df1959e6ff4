export const guardiansAndPrivacy = `
ALTER TABLE children
  ADD "consentedAt" timestamptz,
  ADD "consentedBy" uuid REFERENCES guardians,
  ADD "rulesChangedBy" uuid,
  ADD "mediaErasedAt" timestamptz,
  ADD "erasedAt" timestamptz CHECK ("erasedAt" IS NULL OR status = 'closed');
ALTER TABLE cards ADD "changedBy" uuid;
ALTER TABLE disputes ADD "guardianId" uuid;
ALTER TABLE guardians ADD "lastSignInAt" timestamptz;

CREATE TABLE invitations (
  digest text PRIMARY KEY,
  "childId" uuid NOT NULL REFERENCES children,
  "expiresAt" timestamptz NOT NULL,
  "acceptedBy" uuid REFERENCES guardians
);
CREATE INDEX ON invitations ("childId", "acceptedBy");

CREATE TABLE former_guardians (
  "childId" uuid REFERENCES children,
  "guardianId" uuid REFERENCES guardians,
  "leftAt" timestamptz NOT NULL,
  PRIMARY KEY ("childId", "guardianId")
);

ALTER TABLE justifications
  ADD "childId" uuid,
  ADD erased boolean NOT NULL DEFAULT false,
  DROP CONSTRAINT says_something,
  ADD CONSTRAINT says_something CHECK (erased OR num_nonnulls(text, picture, "audioId", "photoId") > 0);
UPDATE justifications SET "childId" = CASE "targetType"
  WHEN 'entry' THEN (SELECT "childId" FROM entries WHERE id = "targetId")
  ELSE (SELECT "childId" FROM requests WHERE id = "targetId") END;
ALTER TABLE justifications ALTER "childId" SET NOT NULL;

ALTER TABLE children
  ADD "requestCount" integer NOT NULL DEFAULT 0,
  ADD "explanationCount" integer NOT NULL DEFAULT 0,
  ADD "audioCount" integer NOT NULL DEFAULT 0,
  ADD "photoCount" integer NOT NULL DEFAULT 0;

ALTER TABLE outcomes ADD "childId" uuid;
UPDATE outcomes SET "childId" = worded."childId" FROM (
  SELECT 'child' AS scope, id, id AS "childId" FROM children
  UNION ALL SELECT 'transfer', id, "childId" FROM transfers WHERE note IS NOT NULL
  UNION ALL SELECT 'request', id, "childId" FROM requests
) worded WHERE outcomes.scope = worded.scope AND outcomes.id = worded.id::text;

CREATE INDEX ON outcomes ("childId") WHERE "childId" IS NOT NULL;
CREATE INDEX ON justifications ("childId", "updatedAt");
CREATE INDEX ON uploads ("childId", "uploadedAt");
CREATE INDEX ON uploads ("childId", kind, attached);
CREATE INDEX ON requests ("childId", "createdAt");
CREATE INDEX ON transfers ("childId", "createdAt");
CREATE INDEX ON cards ("childId");
CREATE INDEX ON mails ("aboutId");

UPDATE children c SET
  "requestCount" = (SELECT count(*) FROM requests WHERE "childId" = c.id),
  "explanationCount" = (SELECT count(*) FROM justifications WHERE "childId" = c.id AND "targetType" = 'entry'),
  "audioCount" = (SELECT count(*) FROM uploads WHERE "childId" = c.id AND kind = 'audio' AND attached),
  "photoCount" = (SELECT count(*) FROM uploads WHERE "childId" = c.id AND kind = 'photo' AND attached);
`;
