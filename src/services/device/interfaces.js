/**
 * The services that an entry file hands to App. The adapters in this directory and the stand-ins in dev/fakes
 * implement the same interfaces. Each `subscribe` and `onMessage` returns the function that removes its listener.
 *
 * @typedef {object} Services
 * @property {import('axios').AxiosInstance} apiTransport Has the API address as its `baseURL`, and the client headers.
 * @property {KeyValueStorage} keyValueStorage
 * @property {ReturnType<import('../storage/trackStorage').createTrackStorage>} trackStorage
 * @property {TokenStorage} tokenStorage
 * @property {FileStorage} fileStorage
 * @property {DiskSpace} diskSpace
 * @property {ReturnType<import('../storage/cacheEviction').createCacheEviction>} cacheEviction
 * @property {ConnectivityService} connectivityService
 * @property {AppLifecycle} appLifecycle
 * @property {Clock} clock
 * @property {Logger} logger
 * @property {ImagePicker} imagePicker
 * @property {ReturnType<import('./locationService').createLocationService>} locationService
 * @property {ReturnType<import('./mapArchives').createMapArchives>} mapArchives
 * @property {PushGateway} pushGateway
 * @property {LocalNotifications} localNotifications
 * @property {DocumentSharing} documentSharing
 * @property {ExternalLinks} externalLinks
 * @property {SystemAppearance} systemAppearance
 * @property {{notifySuccess: () => void}} haptics
 * @property {{copyText: (text: string) => Promise<unknown>}} clipboard
 * @property {AppInfo} appInfo
 * @property {import('react').ComponentType<DateTimePickerProps> & {isInline: boolean}} DateTimePicker
 *   If `isInline`, it renders a picker and reports each change; otherwise it opens a system dialog when it mounts.
 * @property {typeof import('react-native-webview').WebView} WebView
 */

/**
 * @typedef {Pick<import('@react-native-async-storage/async-storage').AsyncStorageStatic,
 *   'getItem' | 'setItem' | 'removeItem' | 'multiGet' | 'multiSet' | 'multiRemove' | 'getAllKeys'>} KeyValueStorage
 *   Android cannot read a value above 2 MB, and `multiSet` is not atomic on iOS.
 */

/**
 * On iOS the tokens outlive an uninstall; the session deletes tokens that have no stored account.
 *
 * @typedef {object} TokenStorage
 * @property {() => Promise<object | null>} readTokens Rejects if the keychain is unreadable, which is not a sign-out.
 * @property {(tokens: object) => Promise<void>} writeTokens The JSON must stay below 2 KB.
 * @property {() => Promise<void>} deleteTokens
 */

/**
 * Paths are relative, such as `outbox/1/photo.jpg`. Writes create parent directories and replace an existing file.
 *
 * @typedef {object} FileStorage
 * @property {(sourceUri: string, path: string) => Promise<void>} moveIntoStorage
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeBytes
 * @property {(path: string, base64: string) => Promise<void>} writeBase64
 * @property {(path: string) => Promise<string>} readBase64
 * @property {(path: string) => Promise<string | null>} getFileUri For display only; it changes between launches.
 * @property {(path: string) => Promise<number>} getFileSize In bytes; 0 if the file is absent.
 * @property {(directory: string) => Promise<string[]>} listFileNames The files and directories directly inside it.
 * @property {(path: string) => Promise<void>} deleteFile Resolves if the file is absent.
 * @property {(directory: string) => Promise<void>} deleteDirectory Recursive; resolves if the directory is absent.
 * @property {() => Promise<void>} deleteTemporaryFiles
 *   Deletes the copies that sharing, the image picker and the HTTP cache leave outside these paths.
 * @property {(path: string, mimeType: string) => Promise<unknown>} createUploadPart
 *   A value for `FormData.append`. Rejects if the file is absent.
 */

/**
 * @typedef {object} DiskSpace
 * @property {() => number} getAvailableBytes On the app's volume; Infinity if unknown.
 */

/**
 * @typedef {object} ConnectivityService
 * @property {() => boolean} isOnline True unless the phone is known to have no connection.
 * @property {() => Promise<void>} checkConnection
 *   While the system reports no connection, asks the server and updates `isOnline`. It never rejects, and also runs by
 *   itself when the app returns to the foreground.
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe
 *   Also reports true when the server becomes reachable again on an unchanged connection.
 */

/**
 * @typedef {object} AppInfo
 * @property {string} version
 * @property {string} platform `ios` or `android`.
 * @property {string} osVersion On Android, the API level.
 */

/**
 * @typedef {object} AppLifecycle
 * @property {() => boolean} isActive
 * @property {(listener: (isActive: boolean) => void) => () => void} subscribe
 * @property {() => boolean} hasTimeZoneChanged Since the launch. Hermes's `Date` keeps the old one until a restart.
 * @property {() => Promise<void>} restartApp Replaces the JavaScript runtime and the native modules.
 */

/**
 * @typedef {object} SystemAppearance
 * @property {(appearance: 'system' | 'light' | 'dark') => void} setAppearance For native dialogs and keyboards.
 */

/**
 * @typedef {object} Clock
 * @property {() => number} now Milliseconds since the epoch.
 * @property {(callback: () => void, delayMs: number) => unknown} setTimeout
 * @property {(handle: unknown) => void} clearTimeout
 */

/**
 * `message` must be a constant. Of `error`, the log keeps the name, code, status and stack frames, never the message.
 * The calls do not throw.
 *
 * @typedef {object} Logger
 * @property {(message: string, error?: unknown) => void} info
 * @property {(message: string, error?: unknown) => void} warn A failure that the app recovers from.
 * @property {(message: string, error?: unknown) => void} error A failure that loses data or indicates a defect.
 * @property {() => Promise<import('../logging/createLogger').LogEntry[]>} readEntries
 *   Oldest first. Resolves after the entries have been written to storage.
 */

/**
 * URIs name temporary files: upright JPEGs of at most 2,048 px, without metadata.
 *
 * @typedef {{status: 'picked' | 'cancelled' | 'denied' | 'unavailable', uris: string[]}} PickResult
 *   After `unavailable`, no picker opens until the app restarts.
 * @typedef {object} ImagePicker
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getCameraPermission
 * @property {() => Promise<PickResult>} takePhoto Asks for the camera permission if needed.
 * @property {(limit: number) => Promise<PickResult>} choosePhotos Needs no permission.
 * @property {() => Promise<string[]>} getPendingPhotos Photos picked before Android destroyed the activity; once.
 */

/**
 * `changed` is also emitted on each connection, and when the server refuses or ends the stream.
 *
 * @typedef {{type: 'changed'}} PushMessage
 * @typedef {object} PushGateway
 * @property {(options: {path: string, getSessionToken: () => Promise<string>}) => Promise<string>} register
 *   Resolves to the stream's URL without waiting for a connection, and reconnects until `unregister`.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage
 * @property {() => void} unregister
 */

/**
 * Notifications about visits that the phone schedules for itself. They need no connection and no push service.
 *
 * @typedef {{id: string, visitId: string, title: string, body: string}} LocalNotification
 * @typedef {'granted' | 'denied' | 'undetermined'} NotificationPermission
 *   `undetermined` while a prompt can be shown; `denied` once only the system settings can grant it.
 * @typedef {object} LocalNotifications
 * @property {() => Promise<NotificationPermission>} getPermission
 * @property {() => Promise<NotificationPermission>} requestPermission
 *   Android 13 and later also hide the location service's notification without it.
 * @property {(name: string) => Promise<void>} setChannelName Creates or renames Android's channel; call it first.
 * @property {() => Promise<LocalNotification[]>} listScheduled
 * @property {() => Promise<LocalNotification[]>} listPresented Delivered, and still in the notification list.
 * @property {(notification: LocalNotification & {triggerMs: number}) => Promise<void>} scheduleNotification
 *   Replaces the scheduled one with the same `id`. `triggerMs` must be in the future.
 * @property {(id: string) => Promise<void>} cancelNotification
 * @property {(id: string) => Promise<void>} dismissNotification
 * @property {(listener: (visitId: string) => void) => () => void} subscribeToTaps
 *   Reports at once, and only once, a tap that came before any listener, such as the one that launched the app.
 */

/**
 * @typedef {object} DocumentSharing
 * @property {(uri: string, encoding: {edgePixels: number, qualityPercent: number}) => Promise<string>} readReducedPhoto
 *   Resolves to a JPEG data URI. iOS prints no image that a document refers to by a file URI.
 * @property {(document: {html: string, fileName: string, paperSize: {width: number, height: number}}) => Promise<void>}
 *   sharePdf
 * @property {(document: {content: string, fileName: string, mimeType: string}) => Promise<void>} shareTextFile
 */

/**
 * Each function rejects if no installed app can open the link.
 *
 * @typedef {object} ExternalLinks
 * @property {() => Promise<unknown>} openSettings
 * @property {(phoneNumber: string) => Promise<unknown>} callPhone
 * @property {(address: string) => Promise<unknown>} composeEmail
 * @property {(destination: {address: string, lat?: number | null, lng?: number | null}) => Promise<unknown>} openInMaps
 * @property {(url: string) => Promise<unknown>} openUrl
 * @property {() => Promise<string | null>} takeLaunchUrl The link that started the app; once.
 * @property {(listener: (url: string) => void) => () => void} subscribeToUrls Links that open the running app.
 */

/**
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {Date} value
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 * @property {(date: Date) => void} onValueChange
 * @property {() => void} onDismiss Called only by a dialog.
 * @property {'light' | 'dark'} [themeVariant]
 * @property {string} [locale]
 */

export {};
