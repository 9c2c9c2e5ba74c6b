/** Hands over to other apps. Each method rejects if no app accepts the request. */
export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
