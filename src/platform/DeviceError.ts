type DeviceErrorCode = 'BLUETOOTH_DENIED' | 'BLUETOOTH_OFF' | 'DEVICE_UNREACHABLE' | 'TERMINAL_REFUSED';

/** A failure of a card terminal or printer. It has the fields of an API error, so it is worded in the same way. */
export class DeviceError extends Error {
  readonly statusCode = 0;

  constructor(
    readonly code: DeviceErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}
