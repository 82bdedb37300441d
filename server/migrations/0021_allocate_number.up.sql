-- Returns the next number of an entity in a company. It locks the counter until the commit, so numbers have no gaps.
-- The advisory lock queues the writers. Waiting on the row alone, all of them would wake and retry at each commit.
CREATE FUNCTION allocate_number(counter_company_id uuid, counter_entity text) RETURNS integer
LANGUAGE plpgsql
AS $$ DECLARE
    next_number integer;
BEGIN
    INSERT INTO public.record_counters AS c
    SELECT counter_company_id, counter_entity, 1
    FROM pg_advisory_xact_lock(hashtext(counter_entity), uuid_hash(counter_company_id))
    ON CONFLICT (company_id, entity) DO UPDATE SET last_number = c.last_number + 1
    RETURNING last_number INTO next_number;
    RETURN next_number;
END $$;
