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
`;
