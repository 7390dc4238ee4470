import { Linking } from 'react-native';

import { openAppSettings } from './settings';

it('opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  expect(await openAppSettings()).toBe(true);
  expect(openSettings).toHaveBeenCalledTimes(1);
});
