export const familiesAndLedger = `
CREATE TABLE guardians (
  id uuid PRIMARY KEY,
  "bankAccountId" text NOT NULL UNIQUE,
  "fullName" text NOT NULL,
  email text NOT NULL UNIQUE,
  "passwordHash" text,
  language text NOT NULL,
  "balanceCents" bigint NOT NULL CHECK ("balanceCents" BETWEEN 0 AND 9007199254740991),
  revision bigint NOT NULL,
  "createdAt" timestamptz NOT NULL
);

CREATE TABLE bank_movements (
  id uuid PRIMARY KEY,
  "guardianId" uuid NOT NULL REFERENCES guardians,
  source text NOT NULL CHECK (source IN ('bank', 'transfer')),
  "refId" text NOT NULL,
  "amountCents" bigint NOT NULL,
  "createdAt" timestamptz NOT NULL,
  UNIQUE (source, "refId")
);

CREATE TABLE children (
  id uuid PRIMARY KEY,
  "guardianId" uuid NOT NULL REFERENCES guardians,
  "firstName" text NOT NULL,
  "birthDate" date NOT NULL,
  "avatarColor" text NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'closed')),
  "balanceCents" bigint NOT NULL CHECK ("balanceCents" BETWEEN 0 AND 9007199254740991),
  "allowAbroad" boolean NOT NULL,
  "allowedCategories" text[] NOT NULL,
  "newestCardId" uuid,
  "unexplainedCount" integer NOT NULL CHECK ("unexplainedCount" >= 0),
  "lastSequence" bigint NOT NULL,
  revision bigint NOT NULL,
  "createdAt" timestamptz NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX ON children ("guardianId");

CREATE TABLE cards (
  id uuid PRIMARY KEY,
  "childId" uuid NOT NULL REFERENCES children,
  state text NOT NULL CHECK (state IN ('requested', 'issued', 'active', 'blocked', 'cancelled')),
  last4 text,
  "nameOnCard" text NOT NULL,
  "createdAt" timestamptz NOT NULL,
  "updatedAt" timestamptz NOT NULL
);
CREATE UNIQUE INDEX one_live_card_per_child ON cards ("childId") WHERE state <> 'cancelled';
CREATE INDEX ON cards ("createdAt") WHERE state = 'requested';
ALTER TABLE children ADD FOREIGN KEY ("newestCardId") REFERENCES cards;

CREATE TABLE purchases (
  id uuid PRIMARY KEY,
  "issuerEventId" text NOT NULL UNIQUE,
  "childId" uuid NOT NULL,
  "cardId" uuid NOT NULL REFERENCES cards,
  "merchantName" text NOT NULL,
  mcc text NOT NULL,
  category text NOT NULL,
  channel text NOT NULL,
  country text NOT NULL,
  "amountCents" bigint NOT NULL,
  "originalAmount" bigint,
  "originalCurrency" text,
  status text NOT NULL CHECK (status IN ('approved', 'declined', 'reversed')),
  "declineReason" text,
  "reversedCents" bigint NOT NULL CHECK ("reversedCents" BETWEEN 0 AND "amountCents")
);

CREATE TABLE requests (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  "childId" uuid NOT NULL REFERENCES children,
  revision bigint NOT NULL,
  "amountCents" bigint NOT NULL CHECK ("amountCents" > 0),
  reason text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'declined', 'cancelled')),
  "approvedAmountCents" bigint CHECK ("approvedAmountCents" BETWEEN 1 AND "amountCents"),
  "guardianReply" text,
  "createdAt" timestamptz NOT NULL,
  "decidedAt" timestamptz
);
CREATE INDEX ON requests ("childId", position);
CREATE INDEX ON requests ("childId", status, position);
CREATE INDEX ON requests ("childId", revision);

CREATE TABLE transfers (
  id uuid PRIMARY KEY,
  "childId" uuid NOT NULL REFERENCES children,
  direction text NOT NULL CHECK (direction IN ('to_child', 'to_guardian')),
  "amountCents" bigint NOT NULL CHECK ("amountCents" > 0),
  note text,
  "requestId" uuid REFERENCES requests,
  status text NOT NULL CHECK (status IN ('completed', 'failed')),
  "failureReason" text,
  "createdAt" timestamptz NOT NULL
);
CREATE UNIQUE INDEX one_payment_per_request ON transfers ("requestId")
  WHERE status = 'completed' AND "requestId" IS NOT NULL;

CREATE TABLE entries (
  id uuid PRIMARY KEY,
  "childId" uuid NOT NULL REFERENCES children,
  sequence bigint NOT NULL,
  revision bigint NOT NULL,
  kind text NOT NULL CHECK (kind IN ('transfer_in', 'transfer_out', 'card_purchase', 'card_decline', 'reversal')),
  "refId" uuid NOT NULL,
  "amountCents" bigint NOT NULL,
  "balanceAfterCents" bigint NOT NULL CHECK ("balanceAfterCents" >= 0),
  "occurredAt" timestamptz NOT NULL,
  UNIQUE ("childId", sequence)
);
CREATE INDEX ON entries ("childId", revision);
CREATE INDEX ON entries ("childId", "occurredAt");
CREATE INDEX ON entries ("refId");
CREATE INDEX money_in ON entries ("childId", sequence) WHERE kind IN ('transfer_in', 'reversal');
CREATE INDEX money_out ON entries ("childId", sequence) WHERE kind IN ('card_purchase', 'transfer_out');

CREATE FUNCTION refuse_rewrite() RETURNS trigger LANGUAGE plpgsql AS
  'BEGIN RAISE EXCEPTION ''A row of % is never rewritten'', TG_TABLE_NAME; END';
CREATE TRIGGER entries_are_final
  BEFORE DELETE OR UPDATE OF id, "childId", sequence, kind, "refId", "amountCents", "balanceAfterCents" ON entries
  FOR EACH ROW EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER bank_movements_are_final BEFORE DELETE OR UPDATE ON bank_movements
  FOR EACH ROW EXECUTE FUNCTION refuse_rewrite();

CREATE TABLE outcomes (
  scope text,
  id text,
  fingerprint text NOT NULL,
  result jsonb,
  PRIMARY KEY (scope, id)
);

CREATE TABLE uploads (
  id uuid PRIMARY KEY,
  "childId" uuid NOT NULL REFERENCES children,
  kind text NOT NULL CHECK (kind IN ('audio', 'photo')),
  "contentType" text NOT NULL,
  seconds double precision,
  fingerprint text NOT NULL,
  content bytea NOT NULL,
  "uploadedAt" timestamptz NOT NULL
);
ALTER TABLE uploads ALTER content SET STORAGE EXTERNAL;

CREATE TABLE justifications (
  "targetType" text CHECK ("targetType" IN ('request', 'entry')),
  "targetId" uuid,
  text text,
  "audioId" uuid REFERENCES uploads,
  "audioSeconds" double precision,
  "photoId" uuid REFERENCES uploads,
  "updatedAt" timestamptz NOT NULL,
  PRIMARY KEY ("targetId", "targetType"),
  CHECK (num_nonnulls(text, "audioId", "photoId") > 0)
);
CREATE INDEX ON justifications ("audioId");
CREATE INDEX ON justifications ("photoId");
`;
