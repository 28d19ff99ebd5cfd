import { constrainZoom, NO_ZOOM, scaleAround } from './zoom';

const viewport = { width: 400, height: 800 };
const landscapeImage = { width: 4000, height: 3000 };

it('keeps the point under the fingers in place', () => {
  expect(scaleAround(NO_ZOOM, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
});

it('centres the image when it is pinched below its fitted size', () => {
  const zoom = scaleAround({ scale: 2, x: 150, y: 0 }, 0.1, { x: 30, y: 30 });
  const { scale, x, y } = constrainZoom(zoom, landscapeImage, viewport);
  expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
});

it('stops a drag at the edge of the image', () => {
  const zoom = constrainZoom({ scale: 3, x: 9999, y: -9999 }, landscapeImage, viewport);
  expect(zoom).toEqual({ scale: 3, x: 400, y: -50 });
});
