-- Up Migration

-- With statistics on workspace_id, the planner estimates zero rows for a workspace that the last
-- ANALYZE did not sample. Every index that starts with workspace_id then looks equally selective,
-- and a lookup by id can scan the whole workspace. Without them, all workspaces get the same plan.
DO $$
DECLARE
  workspace_table name;
BEGIN
  FOR workspace_table IN
    SELECT table_name FROM information_schema.columns
    WHERE table_schema = current_schema() AND column_name = 'workspace_id'
  LOOP
    EXECUTE format('ALTER TABLE %I ALTER workspace_id SET STATISTICS 0', workspace_table);
  END LOOP;
END $$;
