export type Clock = {
  /** Epoch milliseconds. */
  getTime(): number;
  /** The phone's current zone: an IANA name or a fixed offset such as `+05:30`. */
  getTimeZone(): string;
};
