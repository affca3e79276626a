import { useState } from 'react';

/** Returns `record`, or its first value once it is deleted, so a closing screen keeps its content. */
export function useRetainedRecord<Value>(record: Value | undefined): Value | undefined {
  const [initialRecord] = useState(record);
  return record ?? initialRecord;
}
