import { areaList } from '@vant/area-data';

/** Division codes from 710000 on are outside the mainland, whose mobile numbers sign-in requires. */
const FIRST_NON_MAINLAND_CODE = '710000';

/** A placeholder for county-level cities that a province administers directly, such as 仙桃市. */
const DIRECTLY_ADMINISTERED_GROUP = /直辖/;

/** The placeholder for the rural counties of 重庆市, which is listed as a city itself. */
const MUNICIPAL_COUNTY_GROUP = '县';

function listDivisions(
  divisions: Record<string, string>,
  codePrefix: string,
): [code: string, name: string][] {
  return Object.entries(divisions).filter(([code]) => code.startsWith(codePrefix));
}

export function listProvinces(): string[] {
  return Object.entries(areaList.province_list)
    .filter(([code]) => code < FIRST_NON_MAINLAND_CODE)
    .map(([, name]) => name);
}

/** Returns an empty array for an unknown `province`. */
export function listCities(province: string): string[] {
  const provinceCode = Object.entries(areaList.province_list).find(([, name]) => name === province)?.[0];
  if (provinceCode === undefined) return [];
  return listDivisions(areaList.city_list, provinceCode.slice(0, 2))
    .filter(([, city]) => city !== MUNICIPAL_COUNTY_GROUP)
    .flatMap(([cityCode, city]) =>
      DIRECTLY_ADMINISTERED_GROUP.test(city)
        ? listDivisions(areaList.county_list, cityCode.slice(0, 4)).map(([, county]) => county)
        : [city],
    );
}
