export const clearingsAndDisputes = `
ALTER TABLE children
  DROP CONSTRAINT "children_balanceCents_check",
  ADD CONSTRAINT balance_is_exact CHECK (abs("balanceCents") <= 9007199254740991);
ALTER TABLE entries
  ADD cause text,
  DROP CONSTRAINT "entries_balanceAfterCents_check",
  ADD CONSTRAINT only_a_clearing_overdraws
    CHECK ("balanceAfterCents" >= 0 OR "amountCents" >= 0 OR cause IS NOT DISTINCT FROM 'clearing');

-- Copying the rows and indexing them afterwards is much quicker than updating each one.
ALTER TABLE purchases RENAME TO earlier_purchases;
CREATE TABLE purchases (
  LIKE earlier_purchases INCLUDING CONSTRAINTS,
  obstacles text[] NOT NULL,
  "authorisedCents" bigint NOT NULL,
  "clearedCents" bigint NOT NULL,
  "creditedCents" bigint NOT NULL,
  "chargedCents" bigint NOT NULL CHECK ("chargedCents" >= 0),
  "cardLast4" text,
  "cardState" text NOT NULL,
  "entryId" uuid,
  "createdAt" timestamptz NOT NULL
) WITH (fillfactor = 90);
INSERT INTO purchases
  SELECT p.*, array_remove(ARRAY["declineReason"], NULL), authorised, 0, 0, authorised - "reversedCents", c.last4,
    CASE
      WHEN "declineReason" IS DISTINCT FROM 'blocked' THEN 'active'
      WHEN c.state IN ('requested', 'issued') OR c.state = 'cancelled' AND e."occurredAt" >= c."updatedAt" THEN c.state
      ELSE 'blocked'
    END,
    e.id, coalesce(e."occurredAt", now())
  FROM earlier_purchases p
    JOIN cards c ON c.id = p."cardId"
    LEFT JOIN entries e ON e."refId" = p.id AND e.kind IN ('card_purchase', 'card_decline'),
    LATERAL (SELECT CASE p.status WHEN 'declined' THEN 0 ELSE p."amountCents" END) amounts (authorised);
DROP TABLE earlier_purchases;
ALTER TABLE purchases ADD PRIMARY KEY (id), ADD FOREIGN KEY ("cardId") REFERENCES cards;
-- A declined purchase that is cleared all the same has a second row under the issuer's id.
CREATE UNIQUE INDEX one_purchase_per_issuer_id ON purchases ("issuerEventId", "cardId", ("declineReason" IS NULL));
CREATE INDEX ON purchases ("childId", "createdAt");

CREATE TABLE disputes (
  id uuid PRIMARY KEY,
  "childId" uuid NOT NULL REFERENCES children,
  "purchaseId" uuid NOT NULL UNIQUE REFERENCES purchases,
  "amountCents" bigint NOT NULL CHECK ("amountCents" > 0),
  reason text NOT NULL,
  note text,
  status text NOT NULL CHECK (status IN ('open', 'won', 'lost')),
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON disputes ("childId", status);

CREATE TABLE notices (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  "cardId" uuid NOT NULL REFERENCES cards,
  news jsonb NOT NULL,
  "disputeId" uuid REFERENCES disputes
);
`;
