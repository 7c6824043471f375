import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../types/device';

export async function openSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('leeway.db');
  return {
    async query(sql, params = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement fails too, and would hide the real error.
        await Promise.allSettled([statement.finalizeAsync()]);
      }
    },
  };
}
