/** Hands over to other apps. Each method rejects if no app accepts the request. */
export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  /** Opens a new SMS to `number` that holds `message`. The user sends it. */
  composeSms(number: string, message: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
