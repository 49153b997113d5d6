export interface Widgets {
  /**
   * Writes the shared file atomically and asks for a reload, unless it already holds this text. Either way it
   * brings the live activities into line with it, since they can only be started while the app is open.
   */
  publish(json: string): Promise<void>;
}
