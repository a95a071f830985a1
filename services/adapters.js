// The interfaces through which the services reach the phone. The real ones are in device/, the stand-ins in dev/.

/**
 * @typedef {object} Adapters
 * @property {'ios' | 'android'} platform
 * @property {Storage} storage
 * @property {Clock} clock
 * @property {AppPresence} presence
 * @property {Locator} locator
 * @property {Notifier} notifier
 * @property {{onChange: (handler: (isOnline: boolean) => void) => Stop}} connectivity Also reports the present state.
 * @property {Linker} linker
 * @property {(url: string, options?: {signal?: AbortSignal}) => Promise<import('../utils/records').FetchedList>} fetchList
 *
 * @typedef {() => void} Stop
 * @typedef {import('../utils/fixes').Fix} Fix
 */

/**
 * @typedef {Pick<
 *   import('@react-native-async-storage/async-storage').AsyncStorageStatic,
 *   'getItem' | 'setItem' | 'multiGet' | 'multiSet' | 'multiRemove' | 'getAllKeys'
 * >} Storage
 *
 * @typedef {{now: () => number, every: (ms: number, handler: () => void) => Stop}} Clock
 *
 * @typedef {object} AppPresence
 * @property {() => boolean} isForeground
 * @property {(handler: (isForeground: boolean) => void) => void} onChange
 */

/**
 * @typedef {object} LocationAccess
 * @property {'always' | 'foreground' | 'none'} level
 * @property {boolean} canAsk Whether the system would still prompt for the next level up.
 * @property {boolean} isPrecise
 * @property {boolean} isSwitchedOn Location for the whole phone.
 *
 * @typedef {object} Locator
 * @property {() => Promise<LocationAccess>} readAccess
 * @property {() => Promise<unknown>} askForeground
 * @property {() => Promise<unknown>} askBackground
 * @property {(accuracyMeters: number) => Promise<Fix | null>} getFix The best to be had in a few seconds. Never rejects.
 * @property {(handler: (fix: Fix) => void) => Promise<Stop>} followFixes For the screens, in the foreground.
 * @property {(regions: import('../utils/regionPlan').MonitoredRegion[]) => Promise<void>} watch Replaces every region,
 *   and keeps location updates running.
 * @property {() => Promise<void>} stopWatching
 */

/**
 * Why the monitor wakes. The phone sends the first four, the app the rest.
 * @typedef {{type: 'enter' | 'exit', placeId: string, radiusMeters: number}
 *   | {type: 'move', fix: Fix | null}
 *   | {type: 'error' | 'resume' | 'edit' | 'tick'}} WakeEvent
 */

/**
 * @typedef {object} Alert
 * @property {string[]} placeIds Nearest first.
 * @property {string} title
 * @property {string} body
 * @property {string} id An alert with the id of an earlier one replaces it.
 * @property {boolean} isQuiet
 *
 * @typedef {object} Notifier
 * @property {(alert: Alert) => Promise<'sent' | 'denied'>} notify
 * @property {(handler: (tap: {placeIds: string[]}) => void) => void} onTap Includes the tap that launched the app.
 * @property {() => Promise<{isGranted: boolean, canAsk: boolean}>} readAccess
 * @property {() => Promise<unknown>} ask
 * @property {() => Promise<void>} dismissAll
 */

/**
 * @typedef {object} Linker The ways to and from other apps.
 * @property {(url: string) => Promise<boolean>} canOpen Never rejects.
 * @property {(url: string) => Promise<unknown>} open
 * @property {() => Promise<unknown>} openAppSettings
 * @property {() => Promise<unknown>} openLocationSettings
 * @property {(content: {title: string, message: string}) => Promise<unknown>} share
 * @property {() => Promise<string>} readClipboard
 */

export {};
