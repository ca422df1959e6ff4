export const limitsAndShops = `
ALTER TABLE children
  ADD "abroadUntil" date CHECK ("abroadUntil" IS NULL OR "allowAbroad"),
  ADD limits jsonb NOT NULL DEFAULT '[]',
  ADD passes jsonb NOT NULL DEFAULT '[]';
CREATE INDEX ON children ("abroadUntil") WHERE "abroadUntil" IS NOT NULL;

CREATE TABLE shops (
  "childId" uuid REFERENCES children,
  key text,
  id uuid NOT NULL,
  name text NOT NULL,
  country text NOT NULL,
  rule text NOT NULL CHECK (rule IN ('allow', 'block')),
  tills jsonb NOT NULL,
  PRIMARY KEY ("childId", key)
);

ALTER TABLE requests
  ADD kind text NOT NULL DEFAULT 'money',
  ADD "entryId" uuid REFERENCES entries (id),
  ADD "cardId" uuid REFERENCES cards,
  ADD "goalId" uuid,
  ADD "taskId" uuid,
  ADD subject text,
  ADD listed boolean NOT NULL DEFAULT true,
  ADD "expiresAt" timestamptz,
  ADD "decidedBy" uuid REFERENCES guardians,
  ADD terms text,
  DROP CONSTRAINT "requests_amountCents_check",
  DROP CONSTRAINT requests_check,
  ADD CHECK ("amountCents" > 0 OR (kind = 'lost_card' AND "amountCents" = 0)),
  ADD CHECK ("approvedAmountCents" > 0 AND ("approvedAmountCents" <= "amountCents" OR kind <> 'money'));
UPDATE requests SET "decidedBy" = children."holderId" FROM children
  WHERE children.id = "childId" AND requests.status IN ('approved', 'declined');
DROP INDEX "requests_childId_position_idx", "requests_childId_status_position_idx";
CREATE INDEX ON requests ("childId", listed, position);
CREATE INDEX ON requests ("childId", status, listed, position);
CREATE INDEX ON requests ("childId", subject) WHERE subject IS NOT NULL;
-- IS NOT NULL keeps the planner from reading everyone's pending requests here to find one child's.
CREATE INDEX ON requests ("expiresAt") WHERE status = 'pending' AND "expiresAt" IS NOT NULL;
`;
