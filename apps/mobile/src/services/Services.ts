import type { Ads } from './Ads';
import type { AppLifecycle } from './AppLifecycle';
import type { Billing } from './Billing';
import type { BundledCatalog } from './BundledCatalog';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DocumentPicker } from './DocumentPicker';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { IdentityProvider } from './IdentityProvider';
import type { KeepAwake } from './KeepAwake';
import type { KeyValueStorageFactory, SecureStorage } from './KeyValueStorage';
import type { Links } from './Links';
import type { Analytics, CrashReporter } from './Monitoring';
import type { Network } from './Network';
import type { PdfViewer } from './PdfViewer';
import type { PhotoPicker } from './PhotoPicker';
import type { Printer } from './Printer';
import type { ShareSheet } from './ShareSheet';
import type { SpeechRecognizer } from './SpeechRecognizer';
import type { SpeechSynthesizer } from './SpeechSynthesizer';
import type { StitchVideo } from './StitchVideo';
import type { TextRecognizer } from './TextRecognizer';
import type { Toasts } from './Toasts';
import type { VoiceRecorder } from './VoiceRecorder';

/** Everything outside the app's own code. An entry point passes an implementation of each to `App`. */
export interface Services {
  /** `null` in a build that is not configured for it, as are `analytics` and `crashReporter`. */
  ads: Ads | null;
  analytics: Analytics | null;
  appLifecycle: AppLifecycle;
  billing: Billing;
  bundledCatalog: BundledCatalog;
  clipboard: Clipboard;
  clock: Clock;
  crashReporter: CrashReporter | null;
  /** Returns a random UUID. */
  createId: () => string;
  documentPicker: DocumentPicker;
  files: FileSystem;
  haptics: Haptics;
  identityProviders: readonly IdentityProvider[];
  keepAwake: KeepAwake;
  links: Links;
  network: Network;
  pdfViewer: PdfViewer;
  photoPicker: PhotoPicker;
  printer: Printer;
  /** The ISO 3166-1 code of the region that the device is set to, such as `GB`. */
  regionCode: string | null;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  StitchVideo: StitchVideo;
  storage: KeyValueStorageFactory;
  textRecognizer: TextRecognizer;
  toasts: Toasts;
  voiceRecorder: VoiceRecorder;
}
