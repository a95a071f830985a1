// Every key that Pinnear stores. docs/storage.md describes their values.

export const PREFIX = '@pinnear:';
export const HEAD_KEY = `${PREFIX}head_v1`;

export const listKey = (listId, revision) => `${PREFIX}list_v1:${listId}:${revision}`;
export const placesKey = (listId, chunk, revision) => `${PREFIX}places_v1:${listId}:${chunk}:${revision}`;
export const pinsKey = (listId, chunk, revision) => `${PREFIX}pins_v1:${listId}:${chunk}:${revision}`;

export const alertsKey = (slot) => `${PREFIX}alerts_v1:${slot}`;
export const planKey = (slot) => `${PREFIX}plan_v1:${slot}`;

/** The list that a key is a part of, if any. */
export const listIdOfKey = (key) => /^@pinnear:(?:list|places|pins)_v1:(\d+):/.exec(key)?.[1];
