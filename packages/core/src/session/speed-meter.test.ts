import { expect, it } from 'vitest';
import { computeEtaSec, SpeedMeter } from './speed-meter';

it('follows the recent rate, not the average of the session', () => {
  const meter = new SpeedMeter();
  for (let second = 0; second <= 60; second += 1) meter.addSample(second * 1000, second * 1000);
  for (let second = 1; second < 20; second += 1)
    meter.addSample((60 + second) * 1000, 60_000 + second * 10);
  expect(meter.addSample(80_000, 60_200)).toBe(10);
});

it('knows no rate, and so no estimate, just after a pause', () => {
  const meter = new SpeedMeter();
  meter.addSample(0, 0);
  meter.reset();
  expect(computeEtaSec(100, meter.addSample(60_000, 100))).toBeNull();
});
