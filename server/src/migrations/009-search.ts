export const search = `
CREATE TABLE search_indexes (
  id uuid PRIMARY KEY REFERENCES children,
  revision bigint NOT NULL
);

CREATE TABLE search_blocks (
  "childId" uuid REFERENCES children,
  "firstSequence" bigint,
  lines text NOT NULL,
  "earliestAt" timestamptz NOT NULL,
  "latestAt" timestamptz NOT NULL,
  PRIMARY KEY ("childId", "firstSequence")
);
`;
