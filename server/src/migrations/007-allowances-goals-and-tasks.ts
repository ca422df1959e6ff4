export const allowancesGoalsAndTasks = `
CREATE TABLE goals (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  "childId" uuid NOT NULL REFERENCES children,
  "requestId" uuid REFERENCES requests,
  name text NOT NULL,
  picture text,
  "targetCents" bigint NOT NULL CHECK ("targetCents" > 0),
  "savedCents" bigint NOT NULL CHECK ("savedCents" BETWEEN 0 AND "targetCents"),
  closed boolean NOT NULL CHECK (NOT closed OR "savedCents" = 0)
);
CREATE INDEX ON goals ("childId", closed);

CREATE TABLE goal_moves (
  id uuid,
  origin text CHECK (origin IN ('guardian', 'request', 'allowance', 'bonus', 'clearing', 'closing')),
  position bigint GENERATED ALWAYS AS IDENTITY,
  "goalId" uuid NOT NULL REFERENCES goals,
  "childId" uuid NOT NULL,
  "amountCents" bigint NOT NULL CHECK ("amountCents" <> 0),
  "guardianId" uuid,
  "createdAt" timestamptz NOT NULL,
  PRIMARY KEY (id, origin)
);
CREATE INDEX ON goal_moves ("goalId", position);
CREATE INDEX ON goal_moves ("childId", "createdAt");
CREATE TRIGGER goal_moves_are_final BEFORE DELETE OR UPDATE ON goal_moves
  FOR EACH ROW EXECUTE FUNCTION refuse_rewrite();

CREATE TABLE standing_orders (
  id uuid,
  origin text CHECK (origin IN ('allowance', 'bonus')),
  position bigint GENERATED ALWAYS AS IDENTITY,
  "childId" uuid NOT NULL REFERENCES children,
  "guardianId" uuid NOT NULL REFERENCES guardians,
  "amountCents" bigint NOT NULL CHECK (("amountCents" > 0) = (origin = 'allowance')),
  note text,
  "goalId" uuid REFERENCES goals,
  percent integer NOT NULL CHECK (percent BETWEEN 0 AND 100),
  every text NOT NULL CHECK (every IN ('week', 'month')),
  day integer NOT NULL CHECK (day BETWEEN 1 AND CASE every WHEN 'week' THEN 7 ELSE 31 END),
  "nextDueOn" date NOT NULL,
  "skipOn" date,
  "unpaidOn" date,
  "unpaidCents" bigint NOT NULL CHECK (("unpaidCents" > 0) = ("unpaidOn" IS NOT NULL)),
  paused boolean NOT NULL,
  ended boolean NOT NULL,
  PRIMARY KEY (id, origin)
);
CREATE INDEX ON standing_orders ("childId", ended, origin);
-- IS NOT NULL keeps the planner from reading everyone's orders here to find one child's.
CREATE INDEX ON standing_orders (origin, "nextDueOn", id) WHERE NOT ended AND "nextDueOn" IS NOT NULL;
CREATE INDEX ON standing_orders ("guardianId") WHERE "unpaidOn" IS NOT NULL;

ALTER TABLE guardians ADD arrears text CHECK (arrears IN ('short', 'funded'));
CREATE INDEX ON guardians (id) WHERE arrears = 'funded';

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  "childId" uuid NOT NULL REFERENCES children,
  title text NOT NULL,
  picture text,
  "rewardCents" bigint NOT NULL CHECK ("rewardCents" > 0),
  repeat text NOT NULL CHECK (repeat IN ('once', 'day', 'week')),
  status text NOT NULL CHECK (status IN ('open', 'paid', 'deleted')),
  "createdOn" date NOT NULL
);
CREATE INDEX ON tasks ("childId", status);

ALTER TABLE requests
  ADD "doneOn" date,
  ADD FOREIGN KEY ("goalId") REFERENCES goals,
  ADD FOREIGN KEY ("taskId") REFERENCES tasks;
CREATE UNIQUE INDEX one_claim_per_period ON requests ("taskId", subject)
  WHERE "taskId" IS NOT NULL AND status IN ('pending', 'approved');

ALTER TABLE transfers
  ADD origin text NOT NULL DEFAULT 'guardian',
  ADD "orderId" uuid,
  ADD "dueOn" date;
UPDATE transfers SET origin = 'request' WHERE "requestId" IS NOT NULL;
-- Money that went back under an id which no caller chose can only have come from closing the account.
UPDATE transfers t SET origin = 'closing' WHERE direction = 'to_guardian' AND NOT EXISTS (
  SELECT FROM outcomes o WHERE scope = 'transfer' AND o.id = t.id::text AND fingerprint <> 'reserved');
CREATE UNIQUE INDEX one_payment_per_date ON transfers ("orderId", origin, "dueOn") WHERE "orderId" IS NOT NULL;
`;
