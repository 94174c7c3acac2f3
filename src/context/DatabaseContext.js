import { createContext, useContext, useEffect, useState } from 'react';

import { openDatabase } from '../db/database';
import { useServices } from './ServicesContext';

const DatabaseContext = createContext(null);

/** Renders `children` once the database is open. ErrorComponent receives `error` and `onRetry`. */
export function DatabaseProvider({ LoadingComponent, ErrorComponent, children }) {
  const { databaseFile, createId } = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ database, error }, setOutcome] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const pendingOutcome = openDatabase({ databaseFile, createId }).then(
      (openedDatabase) => ({ database: openedDatabase }),
      (openError) => ({ error: openError }),
    );
    pendingOutcome.then((outcome) => isCurrent && setOutcome(outcome));
    return () => {
      isCurrent = false;
      pendingOutcome.then((outcome) => outcome.database?.closeConnection());
    };
  }, [databaseFile, createId, attemptCount]);

  function retryOpen() {
    setOutcome({});
    setAttemptCount(attemptCount + 1);
  }

  if (error) return <ErrorComponent error={error} onRetry={retryOpen} />;
  if (!database) return <LoadingComponent />;
  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}

export function useDatabase() {
  return useContext(DatabaseContext);
}
