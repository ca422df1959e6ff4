export const search = `
CREATE TABLE search_indexes (
  id uuid PRIMARY KEY REFERENCES children,
  revision bigint NOT NULL
);

-- A search reads every block of a child's, so one that fits a page is not compressed.
CREATE TABLE search_blocks (
  "childId" uuid REFERENCES children,
  "firstSequence" bigint,
  words text NOT NULL,
  places text NOT NULL,
  "earliestAt" timestamptz NOT NULL,
  "latestAt" timestamptz NOT NULL,
  PRIMARY KEY ("childId", "firstSequence")
) WITH (toast_tuple_target = 8160);
`;
