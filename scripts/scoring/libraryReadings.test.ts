import { readLibraryContent } from '../library/readContent';
import { createReadingResolver } from './libraryReadings';

const resolveReadings = createReadingResolver(readLibraryContent());

it("gives an excerpt of a classic the library's readings", async () => {
  expect((await resolveReadings('风吹草低见牛羊')).join(' ')).toBe('fēng chuī cǎo dī xiàn niú yáng');
});

it('derives the readings of any other text', async () => {
  expect(await resolveReadings('看见3头牛')).toEqual(['kàn', 'jiàn', 'sān', 'tóu', 'niú']);
});
