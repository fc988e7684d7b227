import type { Services } from '@crochet/mobile/src/services/Services';
import { v4 as createUuid } from 'uuid';

import { FakeAds } from './FakeAds';
import { FakeAnalytics } from './FakeAnalytics';
import { emptyCatalog } from './emptyCatalog';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBilling } from './FakeBilling';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeepAwake } from './FakeKeepAwake';
import { FakeLinks } from './FakeLinks';
import { FakeNetwork } from './FakeNetwork';
import { FakePdfViewer } from './FakePdfViewer';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePrinter } from './FakePrinter';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSpeechRecognizer } from './FakeSpeechRecognizer';
import { FakeSpeechSynthesizer } from './FakeSpeechSynthesizer';
import { FakeStitchVideo } from './FakeStitchVideo';
import { FakeStorageFactory } from './FakeStorageFactory';
import { FakeTextRecognizer } from './FakeTextRecognizer';
import { FakeToasts } from './FakeToasts';
import { FakeVoiceRecorder } from './FakeVoiceRecorder';

export function createFakeServices(): Services {
  const files = new FakeFileSystem();
  return {
    ads: new FakeAds(),
    analytics: new FakeAnalytics(),
    appLifecycle: new FakeAppLifecycle(),
    billing: new FakeBilling(),
    bundledCatalog: emptyCatalog,
    clipboard: new FakeClipboard(),
    clock: new FakeClock(),
    crashReporter: new FakeCrashReporter(),
    createId: () => createUuid(),
    documentPicker: new FakeDocumentPicker(files),
    files,
    haptics: new FakeHaptics(),
    identityProviders: [],
    keepAwake: new FakeKeepAwake(),
    links: new FakeLinks(),
    network: new FakeNetwork(),
    pdfViewer: new FakePdfViewer(),
    photoPicker: new FakePhotoPicker(files),
    printer: new FakePrinter(files),
    regionCode: null,
    secureStorage: new FakeStorageFactory().openStorage('secure'),
    shareSheet: new FakeShareSheet(files),
    speechRecognizer: new FakeSpeechRecognizer(),
    speechSynthesizer: new FakeSpeechSynthesizer(),
    StitchVideo: new FakeStitchVideo().Component,
    storage: new FakeStorageFactory(),
    textRecognizer: new FakeTextRecognizer(),
    toasts: new FakeToasts(),
    voiceRecorder: new FakeVoiceRecorder(files),
  };
}
