import type { School } from './entities';
import { searchSchools } from './schools';

const SCHOOLS: School[] = ['实验第二小学', '杭州市西湖区实验二小分校', '学军小学'].map((name) => ({
  id: name,
  name,
  province: '浙江省',
  city: '杭州市',
  addedByUserId: null,
}));

function searchNames(query: string): string[] {
  return searchSchools(SCHOOLS, query).map((school) => school.name);
}

test('lists substring matches before abbreviation matches', () => {
  expect(searchNames('实验 二小')).toEqual(['杭州市西湖区实验二小分校', '实验第二小学']);
});

test('requires the characters of the query in order', () => {
  expect(searchNames('二实')).toEqual([]);
});

test('lists every school for an empty query', () => {
  expect(searchNames('')).toHaveLength(SCHOOLS.length);
});
