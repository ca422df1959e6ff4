export const signIn = `
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  "tokenDigest" text NOT NULL UNIQUE,
  "guardianId" uuid NOT NULL REFERENCES guardians,
  "childId" uuid REFERENCES children,
  "deviceLabel" text,
  "pinDigest" text,
  "wrongPins" integer NOT NULL,
  "pushToken" text,
  "createdAt" timestamptz NOT NULL,
  "lastUsedAt" timestamptz NOT NULL
);
CREATE INDEX ON sessions ("guardianId");
CREATE INDEX ON sessions ("childId");

CREATE TABLE sign_in_codes (
  "guardianId" uuid PRIMARY KEY REFERENCES guardians,
  "codeDigest" text NOT NULL,
  "wrongTries" integer NOT NULL,
  "expiresAt" timestamptz NOT NULL
);

CREATE TABLE pairing_codes (
  "childId" uuid PRIMARY KEY REFERENCES children,
  code text NOT NULL UNIQUE,
  "expiresAt" timestamptz NOT NULL,
  "usedAt" timestamptz
);

CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
`;
