-- One row. Every write to a shop, its stock or a bar increments it, which expires cached lists.
CREATE TABLE place_state (revision bigint NOT NULL);
INSERT INTO place_state VALUES (0);

CREATE FUNCTION increment_place_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE place_state SET revision = revision + 1;
  RETURN NULL;
END $$;

CREATE TRIGGER increment_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON shops
  EXECUTE FUNCTION increment_place_revision();
CREATE TRIGGER increment_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON stock
  EXECUTE FUNCTION increment_place_revision();
CREATE TRIGGER increment_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON bars
  EXECUTE FUNCTION increment_place_revision();
