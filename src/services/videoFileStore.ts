export interface VideoFileStore {
  getUri: (fileName: string) => string;
}
