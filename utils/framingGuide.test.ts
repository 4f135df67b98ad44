import { getGuideCrop } from './framingGuide';

const view = { width: 400, height: 800 };

test('crops the centre of a portrait photo to the guide and its margin', () => {
  expect(getGuideCrop(view, { width: 3000, height: 4000 })).toEqual({
    originX: 528,
    originY: 1028,
    width: 1944,
    height: 1944,
  });
});

test('crops the same square from a landscape photo', () => {
  expect(getGuideCrop(view, { width: 4000, height: 3000 })).toEqual({
    originX: 1028,
    originY: 528,
    width: 1944,
    height: 1944,
  });
});
