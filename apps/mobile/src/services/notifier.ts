/** Shows notices outside the app's own screens. An entry point may hand one in. */
export interface Notifier {
  /** Asks for permission, and gives the device's push token if it has one. */
  register(): Promise<string | null>;
  show(title: string, body: string): void;
}
