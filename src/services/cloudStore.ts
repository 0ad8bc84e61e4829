export interface CloudStore {
  listObjects(): Promise<string[]>
}
