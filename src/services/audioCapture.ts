export interface AudioCapture {
  requestPermission(): Promise<boolean>
}
