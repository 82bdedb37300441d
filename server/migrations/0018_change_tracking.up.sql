CREATE INDEX parties_by_change ON parties (company_id, change_id);
CREATE INDEX accounts_by_change ON accounts (change_id);

-- A price item repeats its list's name, so it changes with that name, but not with the list's version.
CREATE FUNCTION touch_price_items() RETURNS trigger
LANGUAGE plpgsql
AS $$ BEGIN UPDATE public.price_items SET change_id = NEW.change_id WHERE list_id = NEW.id; RETURN NULL; END $$;
CREATE TRIGGER touch_price_items AFTER UPDATE OF name ON price_lists
FOR EACH ROW WHEN (NEW.name <> OLD.name) EXECUTE FUNCTION touch_price_items();

-- Covers a rename that a phone has not synchronized yet.
UPDATE price_items i SET change_id = get_change_id() FROM price_lists l WHERE l.id = i.list_id AND l.change_id > i.change_id;
