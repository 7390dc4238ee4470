import { listCities, listProvinces } from './regions';

test('listProvinces returns the 31 mainland divisions', () => {
  expect(listProvinces()).toHaveLength(31);
});

describe('listCities', () => {
  test('expands directly administered cities', () => {
    expect(listCities('湖北省')).toEqual(expect.arrayContaining(['武汉市', '仙桃市', '神农架林区']));
  });

  test('returns no placeholder in any province', () => {
    const cities = listProvinces().flatMap(listCities);
    expect(cities.filter((city) => /直辖|^县$|市辖区/.test(city))).toEqual([]);
  });

  test.each(['北京市', '重庆市'])('returns the municipality %s as its only city', (municipality) => {
    expect(listCities(municipality)).toEqual([municipality]);
  });

  test('returns no city for an unknown province', () => {
    expect(listCities('')).toEqual([]);
  });
});
