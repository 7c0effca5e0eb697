import { open } from '@op-engineering/op-sqlite';

export function openDatabase() {
  const database = open({ name: 'understory.sqlite' });

  return {
    execute(sql, parameters = []) {
      return database.executeSync(sql, parameters).rows;
    },
  };
}
