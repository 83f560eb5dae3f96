/**
 * The device services that an entry point passes to `startRuntime`. services/device/ implements
 * them for the phone.
 *
 * @typedef {object} DeviceServices
 * @property {KeyValueStorage} storage Unencrypted storage for caches and preferences.
 * @property {KeyValueStorage} secureStorage The keychain or keystore.
 * @property {Transport} transport
 * @property {{ subscribe(listener: (hasNetwork: boolean) => void): () => void }} network
 * @property {Biometrics} biometrics
 * @property {Passkeys} passkeys
 * @property {{ getDescription(): Promise<{ name: string, platform: string }>, isRooted(): boolean, getAppVersion(): string }} deviceInfo
 * @property {ImagePicker} imagePicker
 * @property {QrScanner} qrScanner
 * @property {{ getText(): Promise<string>, setText(text: string): void }} clipboard
 * @property {{ shareText(text: string): Promise<void> }} share
 * @property {{ showMessage(text: string): void }} toast
 * @property {{ trigger(type: 'selection' | 'success' | 'error'): void }} haptics
 * @property {Locale} locale
 * @property {{ captureError(error: Error): void, setUserId(userId: string | null): void }} crashReporter
 * @property {{ hide(): void }} splashScreen
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} Transport
 * @property {(request: Request) => Promise<Response>} fetch
 * @property {(url: string, token: string | null) => WebSocket} openWebSocket
 * @property {(url: string, token: string) => object} getImageSource The `source` of a private <Image>.
 */

/**
 * @typedef {object} Biometrics
 * @property {() => Promise<'faceId' | 'touchId' | 'biometrics' | null>} getSensorType
 * @property {() => Promise<string>} createKey Replaces the RSA key; resolves with its base64 DER SPKI.
 * @property {() => Promise<void>} deleteKey
 * @property {(options: { payload: string, promptMessage: string, cancelLabel: string }) => Promise<string | null>} signPayload
 *   Resolves with a base64 signature, or null when the user cancels. Rejects when the key is missing or invalidated.
 */

/**
 * Both ceremonies take and return WebAuthn JSON, and resolve with null when the user cancels.
 * @typedef {object} Passkeys
 * @property {() => boolean} isSupported
 * @property {(creationOptions: object) => Promise<object | null>} createCredential
 * @property {(requestOptions: object) => Promise<object | null>} getCredential
 */

/**
 * Both functions resolve with no images when the user cancels, and reject with an error whose
 * `code` is 'permission', 'camera_unavailable' or 'others'.
 * @typedef {object} ImagePicker
 * @property {(options: { limit: number }) => Promise<PickedImage[]>} pickImages Older Android pickers ignore `limit`.
 * @property {(options: { camera: 'front' | 'back' }) => Promise<PickedImage[]>} takePhoto
 *
 * @typedef {object} PickedImage
 * @property {string} uri For a preview in <Image>.
 * @property {string} fileName
 * @property {number} sizeBytes
 * @property {object} formDataValue The value to append to a FormData.
 */

/**
 * @typedef {object} QrScanner
 * @property {() => Promise<'granted' | 'denied' | 'unavailable'>} requestAccess
 * @property {import('react').ComponentType<{ style: object, onScan(text: string): void, onError(error: Error): void }>} CameraView
 */

/**
 * @typedef {object} Locale
 * @property {(languageTags: string[]) => string | undefined} findBestLanguage
 * @property {() => { decimalSeparator: string, groupingSeparator: string }} getNumberSeparators
 */

export {};
