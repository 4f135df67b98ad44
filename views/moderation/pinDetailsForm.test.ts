import { toPinDetails, toPinDetailsText } from './pinDetailsForm';

const emptyText = toPinDetailsText({ name: 'Harbor Light' });

test('empty fields become null', () => {
  expect(toPinDetails({ ...emptyText, setName: '  ' })).toMatchObject({
    setName: null,
    releaseDate: null,
    characterNames: [],
  });
});

test('characters are split at commas', () => {
  expect(toPinDetails({ ...emptyText, characterNames: 'Finch, Professor Hoot,' }).characterNames).toEqual([
    'Finch',
    'Professor Hoot',
  ]);
});

test('a size that was typed before the edition changed is dropped', () => {
  expect(toPinDetails({ ...emptyText, editionType: 'open', editionSize: '500' }).editionSize).toBeNull();
});
