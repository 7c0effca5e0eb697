import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useApp } from '../context/AppContext';

const PAGE_SIZE = 50;

/** Returns the database's revision. It advances only while the screen is focused. */
function useFocusedRevision(database) {
  const [revision, setRevision] = useState(database.getRevision);
  useFocusEffect(
    useCallback(() => {
      const updateRevision = () => setRevision(database.getRevision());
      updateRevision();
      return database.subscribe(updateRevision);
    }, [database]),
  );
  return revision;
}

/**
 * Returns `query(database, parameters)`, and reads it again after each write.
 * `query` must be a module-level function. `parameters` is compared as JSON.
 */
export function useQuery(query, parameters) {
  const { database } = useApp();
  const queryKey = JSON.stringify([useFocusedRevision(database), parameters]);
  const [cache, setCache] = useState(() => ({ queryKey, result: query(database, parameters) }));
  if (cache.queryKey === queryKey) {
    return cache.result;
  }
  const result = query(database, parameters);
  setCache({ queryKey, result });
  return result;
}

/**
 * Like useQuery, for a `query` that also takes `limit` and `offset` and returns an array.
 * Returns `{ rows, loadMore }`. A change of `parameters` returns to the first page.
 */
export function usePagedQuery(query, parameters) {
  const { database } = useApp();
  const revision = useFocusedRevision(database);
  const parametersKey = JSON.stringify(parameters);

  function readRows(previousRows, limit) {
    const newRows = query(database, { ...parameters, limit, offset: previousRows.length });
    const rows = [...previousRows, ...newRows];
    return { revision, parametersKey, rows, hasMore: newRows.length === limit };
  }

  const [cache, setCache] = useState(() => readRows([], PAGE_SIZE));
  let result = cache;
  if (cache.parametersKey !== parametersKey) {
    result = readRows([], PAGE_SIZE);
  } else if (cache.revision !== revision) {
    result = readRows([], Math.max(cache.rows.length, PAGE_SIZE));
  }
  if (result !== cache) {
    setCache(result);
  }

  function loadMore() {
    if (result.hasMore) {
      setCache(readRows(result.rows, PAGE_SIZE));
    }
  }

  return { rows: result.rows, loadMore };
}
