import type { PermissionResponse } from 'expo';

/** The permission that voice messages and hands-free mode share. */
export class MicrophonePermission {
  private wasLastRequestDenied = false;

  constructor(
    private readonly getSystemPermission: () => Promise<PermissionResponse>,
    private readonly requestSystemPermission: () => Promise<PermissionResponse>,
  ) {}

  /** Android also has the status `denied` after an "Only this time" grant has expired, so that status is not used. */
  readonly isDenied = async (): Promise<boolean> => {
    const { granted, canAskAgain } = await this.getSystemPermission();
    return !granted && (this.wasLastRequestDenied || !canAskAgain);
  };

  /** On Android a request can pause the activity even when it needs no dialog, which ends a press in progress. */
  async requestPermission(): Promise<boolean> {
    const isGranted = (await this.getSystemPermission()).granted || (await this.requestSystemPermission()).granted;
    this.wasLastRequestDenied = !isGranted;
    return isGranted;
  }
}
