import { type IDBPDatabase, openDB, unwrap } from 'idb';

interface TableValues {
  values: string;
  documents: Blob;
  exports: Blob;
}

type TableName = keyof TableValues;

type Tables = { [Name in TableName]: Map<string, TableValues[Name]> };

interface PendingWrite {
  tableName: TableName;
  key: string;
  /** Null deletes the key. */
  value: TableValues[TableName] | null;
}

const TABLE_NAMES: TableName[] = ['values', 'documents', 'exports'];

/** Synchronous in-memory tables whose writes reach IndexedDB in their original order. */
export class Database {
  isFull = false;
  private readonly nextBatch: PendingWrite[] = [];
  private readonly uncommittedWrites = new Set<PendingWrite>();
  private lastCommit = Promise.resolve();

  constructor(
    private readonly connection: IDBPDatabase,
    private readonly tables: Tables,
  ) {}

  get<Name extends TableName>(tableName: Name, key: string): TableValues[Name] | undefined {
    return this.tables[tableName].get(key);
  }

  listKeys(tableName: TableName): string[] {
    return [...this.tables[tableName].keys()];
  }

  listUncommittedKeys(tableName: TableName): string[] {
    return [...this.uncommittedWrites].filter((write) => write.tableName === tableName).map(({ key }) => key);
  }

  set<Name extends TableName>(tableName: Name, key: string, value: TableValues[Name]): void {
    this.assertWritable();
    this.tables[tableName].set(key, value);
    this.enqueueWrite({ tableName, key, value });
  }

  delete(tableName: TableName, key: string): void {
    if (this.tables[tableName].delete(key)) this.enqueueWrite({ tableName, key, value: null });
  }

  clear(): void {
    for (const tableName of TABLE_NAMES) {
      this.listKeys(tableName).forEach((key) => this.delete(tableName, key));
    }
  }

  assertWritable(): void {
    if (this.isFull) throw new Error('ENOSPC: the simulated disk is full');
  }

  /** Resolves when IndexedDB has committed every write made so far. */
  async flushWrites(): Promise<void> {
    await this.lastCommit;
  }

  /** The writes of one synchronous run share a transaction. */
  private enqueueWrite(write: PendingWrite): void {
    if (this.nextBatch.length === 0) this.lastCommit = Promise.resolve().then(() => this.commitWrites());
    this.nextBatch.push(write);
    this.uncommittedWrites.add(write);
  }

  private async commitWrites(): Promise<void> {
    const writes = this.nextBatch.splice(0);
    // IndexedDB orders only transactions whose scopes overlap, so each one spans all tables.
    const transaction = this.connection.transaction(TABLE_NAMES, 'readwrite');
    // A promise for each request would slow a large import. A failed request rejects `transaction.done`.
    const nativeTransaction = unwrap(transaction);
    for (const { tableName, key, value } of writes) {
      const objectStore = nativeTransaction.objectStore(tableName);
      if (value === null) objectStore.delete(key);
      else objectStore.put(value, key);
    }
    // An automatic commit waits for this page to handle the results, which a reload would prevent.
    transaction.commit();
    await transaction.done;
    writes.forEach((write) => this.uncommittedWrites.delete(write));
  }
}

async function loadTable<Value>(connection: IDBPDatabase, tableName: TableName): Promise<Map<string, Value>> {
  const { store } = connection.transaction(tableName);
  const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
  return new Map(keys.map((key, index) => [String(key), values[index]]));
}

export async function openDatabase(): Promise<Database> {
  const connection = await openDB('cupfolio-preview', 1, {
    upgrade: (database) => TABLE_NAMES.forEach((tableName) => database.createObjectStore(tableName)),
  });
  return new Database(connection, {
    values: await loadTable(connection, 'values'),
    documents: await loadTable(connection, 'documents'),
    exports: await loadTable(connection, 'exports'),
  });
}
