import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';

/** Raise it, with a migration, whenever a stored shape changes. */
const STORAGE_VERSION = 1;
const WRITE_RETRY_DELAY_MS = 5000;

export type Items<Item> = Readonly<Record<string, Item>>;

/** Items in memory, each saved under its own key, since Android limits the size of one value. */
export interface Collection<Item> {
  store: StoreApi<Items<Item>>;
  getItem(id: string): Item | undefined;
  listItems(): Item[];
  /** Updates memory at once. Resolves to false if the item could not be saved to disk. */
  saveItem(id: string, item: Item): Promise<boolean>;
  deleteItems(ids: readonly string[]): Promise<void>;
}

export interface LearnerStorage {
  openCollection<Item>(name: string): Promise<Collection<Item>>;
  /** Holds true from a failed write until the next write that succeeds. */
  hasWriteError: StoreApi<boolean>;
  /** Also refuses later writes, such as those of a sync that is still in flight. */
  deleteAll(): Promise<void>;
}

export function createLearnerStorage(userId: string): LearnerStorage {
  const learnerPrefix = `v${STORAGE_VERSION}/${userId}/`;
  const hasWriteError = createStore(() => false);
  const unsavedValues = new Map<string, string>();
  let isDeleted = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function listKeys(prefix: string): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  function writeValue(key: string, value: string): Promise<boolean> {
    unsavedValues.set(key, value);
    return writeUnsavedValues();
  }

  /** A failed write is retried until it succeeds, so that freeing space recovers its values. */
  async function writeUnsavedValues(): Promise<boolean> {
    if (isDeleted) return false;
    const entries = [...unsavedValues];
    try {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    } catch {
      hasWriteError.setState(true);
      clearTimeout(retryTimer);
      retryTimer = setTimeout(writeUnsavedValues, WRITE_RETRY_DELAY_MS);
      return false;
    }
    for (const [savedKey, savedValue] of entries) {
      if (unsavedValues.get(savedKey) === savedValue) unsavedValues.delete(savedKey);
    }
    hasWriteError.setState(false);
    return true;
  }

  async function deleteValues(keys: string[]): Promise<void> {
    keys.forEach((key) => unsavedValues.delete(key));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys).catch(() => hasWriteError.setState(true));
  }

  async function openCollection<Item>(name: string): Promise<Collection<Item>> {
    const prefix = `${learnerPrefix}${name}/`;
    const entries = await AsyncStorage.multiGet(await listKeys(prefix));
    const store = createStore<Items<Item>>(() =>
      Object.fromEntries(
        entries.flatMap(([key, json]) =>
          json ? [[key.slice(prefix.length), JSON.parse(json) as Item]] : [],
        ),
      ),
    );
    return {
      store,
      getItem: (id) => store.getState()[id],
      listItems: () => Object.values(store.getState()),
      saveItem(id, item) {
        store.setState({ [id]: item });
        return writeValue(prefix + id, JSON.stringify(item));
      },
      deleteItems(ids) {
        const deletedIds = new Set(ids);
        const remaining = Object.entries(store.getState()).filter(([id]) => !deletedIds.has(id));
        if (ids.length > 0) store.setState(Object.fromEntries(remaining), true);
        return deleteValues(ids.map((id) => prefix + id));
      },
    };
  }

  return {
    openCollection,
    hasWriteError,
    async deleteAll() {
      isDeleted = true;
      await deleteValues(await listKeys(learnerPrefix));
    },
  };
}
