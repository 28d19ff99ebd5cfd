const WINDOW_MS = 8000;
const MINIMUM_SPAN_MS = 500;

/** The transfer rate over the last few seconds of running time. */
export class SpeedMeter {
  private samples: { time: number; byteCount: number }[] = [];

  /** To be called on a pause, whose duration must not count. */
  reset(): void {
    this.samples = [];
  }

  /** Records the cumulative `byteCount`. Returns bytes per second, or null until that is known. */
  addSample(time: number, byteCount: number): number | null {
    this.samples.push({ time, byteCount });
    while (time - (this.samples[1]?.time ?? time) >= WINDOW_MS) this.samples.shift();
    const [oldest] = this.samples;
    if (!oldest || time - oldest.time < MINIMUM_SPAN_MS) return null;
    return (Math.max(0, byteCount - oldest.byteCount) * 1000) / (time - oldest.time);
  }
}

export function computeEtaSec(
  remainingBytes: number,
  bytesPerSecond: number | null,
): number | null {
  return bytesPerSecond ? Math.ceil(Math.max(0, remainingBytes) / bytesPerSecond) : null;
}
