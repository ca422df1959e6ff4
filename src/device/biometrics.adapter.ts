export interface Biometrics {
  isAvailable(): Promise<boolean>;
  recognise(promptMessage: string, cancelLabel: string): Promise<boolean>;
}
