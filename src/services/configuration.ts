export interface AppConfiguration {
  appVersion: string;
  videoBaseUrl: string;
}
