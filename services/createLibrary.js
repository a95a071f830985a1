// The user's lists, places and settings, and every edit to them. An edit that fails rejects with an AppError.
import { ALL_PLACES_MAX, LIST_PLACES_MAX, NAME_MAX_CHARS } from '../constants/limits';
import { AppError } from '../utils/errors';
import { listFieldsFrom } from '../utils/listSummary';
import { mergePlaces } from '../utils/mergePlaces';
import { settingsSchema, tombstoneSchema } from '../utils/records';
import { oneLine } from '../utils/text';
import { createLibraryStore } from './createLibraryStore';

function listNameFrom(text) {
  const name = oneLine(text, NAME_MAX_CHARS);
  if (!name) throw new AppError('name-missing');
  return name;
}

export function createLibrary({ repository, clock, onEdited }) {
  const { store, publish, publishAlertTimes } = createLibraryStore(repository);
  const timeNow = () => new Date(clock.now()).toISOString();

  const edit = (work) =>
    repository.exclusively(async () => {
      try {
        return await work();
      } finally {
        await publish();
        onEdited();
      }
    });

  const findContent = async (isWanted) =>
    (await repository.readLists()).find(({ content }) => content && isWanted(content))?.content;

  async function checkRoom(placeCount, listId) {
    if (placeCount > LIST_PLACES_MAX) throw new AppError('list-too-long');
    const others = (await repository.readLists()).filter(({ id, list }) => list && id !== listId);
    const total = others.reduce((sum, { list }) => sum + list.placeCount, placeCount);
    if (total > ALL_PLACES_MAX) throw new AppError('too-many-places');
  }

  /** Saves what `change` makes of a list. Resolves to the list and the number of places that it gained. */
  async function save(before, change) {
    let nextId = await repository.readNextId();
    const after = { ...before, ...change(before, { time: timeNow(), takeId: () => String(nextId++) }) };
    const list = { ...after.list, ...listFieldsFrom(after.places) };
    const addedCount = after.places.length - before.places.length;
    if (addedCount > 0) await checkRoom(list.placeCount, list.id);
    await repository.saveList({ ...after, list }, nextId);
    return { list, addedCount };
  }

  const editWhere = (isWanted, change) =>
    edit(async () => {
      const content = await findContent(isWanted);
      if (!content) throw new AppError('gone');
      return save(content, change);
    });
  const editList = (listId, change) => editWhere(({ list }) => list.id === listId, change);
  const editListOf = (placeId, change) => editWhere(({ places }) => places.some(({ id }) => id === placeId), change);
  const findBySource = (sourceUrl) => findContent(({ list }) => list.sourceUrl === sourceUrl);

  return {
    store,
    publishAlertTimes,

    /** Loads the library, or tries again what could not be read. A failure shows in the store. */
    open: () =>
      repository.exclusively(async () => {
        // The lists open without their alert times; the monitor reports that record's failure.
        await Promise.allSettled([repository.alerts.read()]);
        await publish();
        await repository.sweep();
      }),

    findListFrom: (sourceUrl) => repository.exclusively(async () => (await findBySource(sourceUrl))?.list),
    checkRoomFor: (placeCount) => repository.exclusively(() => checkRoom(placeCount)),

    addList: ({ name, sourceUrl, fetched }) =>
      edit(async () => {
        if (await findBySource(sourceUrl)) throw new AppError('already-imported');
        return save({ places: [], tombstones: [] }, (empty, stamps) => {
          const times = { lastRefreshedAt: stamps.time, createdAt: stamps.time };
          const list = { id: stamps.takeId(), name: listNameFrom(name), sourceUrl, alertsEnabled: true, ...times };
          return { list, ...mergePlaces({ ...empty, list }, fetched, stamps) };
        });
      }),

    /** Merges into the list as it is now, so that edits made during the fetch survive. */
    mergeIntoList: (listId, fetched) =>
      editList(listId, (content, stamps) => ({
        list: { ...content.list, lastRefreshedAt: stamps.time },
        ...mergePlaces(content, fetched, stamps),
      })),

    renameList: (listId, name) => editList(listId, ({ list }) => ({ list: { ...list, name: listNameFrom(name) } })),
    setListAlerts: (listId, alertsEnabled) => editList(listId, ({ list }) => ({ list: { ...list, alertsEnabled } })),
    deleteList: (listId) => edit(() => repository.removeList(listId)),

    setVisited: (placeId, visited) =>
      editListOf(placeId, ({ places }, { time }) => ({
        places: places.map((place) =>
          place.id === placeId ? { ...place, visited, visitedAt: visited ? (place.visitedAt ?? time) : null } : place,
        ),
      })),

    deletePlace: (placeId) =>
      editListOf(placeId, ({ places, tombstones }) => ({
        places: places.filter(({ id }) => id !== placeId),
        tombstones: [...tombstones, tombstoneSchema.parse(places.find(({ id }) => id === placeId))],
      })),

    changeSettings: (changes) =>
      edit(async () =>
        repository.saveSettings(settingsSchema.parse({ ...(await repository.readSettings()), ...changes })),
      ),

    erase: () => edit(repository.erase),
  };
}
