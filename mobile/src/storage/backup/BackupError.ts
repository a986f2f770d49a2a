export class BackupError extends Error {
  constructor(
    readonly code: 'wrongFile' | 'truncated' | 'tooLarge' | 'newerVersion' | 'corrupt',
    message: string,
  ) {
    super(message);
  }
}
