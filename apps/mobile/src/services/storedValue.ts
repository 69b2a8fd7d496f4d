import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPersistoid, getStoredState } from 'redux-persist';
import type { z } from 'zod';

export type StoredValue<Value> = {
  /** Gives nothing if what is stored is damaged or of another shape. */
  read: () => Promise<Value | undefined>;
  /** Writes on the next tick, and only if the value is a new one. */
  write: (value: Value) => void;
  flush: () => Promise<unknown>;
};

export function storedValue<Value>(key: string, schema: z.ZodType<Value>): StoredValue<Value> {
  const config = { key, storage: AsyncStorage, writeFailHandler: console.warn };
  const writer = createPersistoid(config);
  return {
    async read(): Promise<Value | undefined> {
      const stored: { value?: unknown } | undefined = await getStoredState(config).catch(
        () => undefined,
      );
      return schema.safeParse(stored?.value).data;
    },
    write: (value) => writer.update({ value }),
    flush: writer.flush,
  };
}
