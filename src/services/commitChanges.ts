import { RecordWriter } from '../database/recordWriter';
import type { ServiceContext } from './serviceContext';

/** Runs `operation` in one transaction and emits `recordChanges` after it has committed. */
export async function commitChanges<Result>(
  context: ServiceContext,
  operation: (writer: RecordWriter) => Promise<Result>,
): Promise<Result> {
  const { result, recordTypes } = await context.database.transact(async (executor) => {
    const writer = new RecordWriter(executor, context.clock.getNow(), context.generateId);
    return { result: await operation(writer), recordTypes: [...writer.changedRecordTypes] };
  });
  if (recordTypes.length > 0) context.recordChanges.emit({ origin: 'local', recordTypes });
  return result;
}
