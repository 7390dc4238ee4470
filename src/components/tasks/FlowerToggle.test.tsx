import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppError } from '../../domain/errors';
import { setFlowers } from '../../services/flowerService';
import { FlowerToggle } from './FlowerToggle';

const mockShowSnackbar = jest.fn();
jest.mock('../../services/flowerService', () => ({ setFlowers: jest.fn() }));
jest.mock('../ui/SnackbarProvider', () => ({ useSnackbar: () => mockShowSnackbar }));

let requests: { resolve: () => void; reject: (error: AppError) => void }[];

const buildToggle = (hasFlower: boolean) => (
  <FlowerToggle taskId="task" student={{ id: 'a', name: '小明' }} hasFlower={hasFlower} />
);
const getToggle = () => screen.getByRole('switch');
const pressToggle = () => act(async () => fireEvent.press(getToggle()));

beforeEach(() => {
  jest.clearAllMocks();
  requests = [];
  jest
    .mocked(setFlowers)
    .mockImplementation(() => new Promise((resolve, reject) => requests.push({ resolve, reject })));
  render(buildToggle(false));
});

describe('FlowerToggle', () => {
  it('shows the flower before the server answers', async () => {
    await pressToggle();
    expect(getToggle()).toBeChecked();
  });

  it('keeps the flower between the response and the snapshot', async () => {
    await pressToggle();
    await act(async () => requests[0]?.resolve());
    expect(getToggle()).toBeChecked();
  });

  it('follows the server again once the snapshot agrees', async () => {
    await pressToggle();
    await act(async () => requests[0]?.resolve());
    screen.rerender(buildToggle(true));
    screen.rerender(buildToggle(false));
    expect(getToggle()).not.toBeChecked();
  });

  it('sends a second tap only after the first request has finished', async () => {
    await pressToggle();
    await pressToggle();
    expect(setFlowers).toHaveBeenLastCalledWith('task', ['a'], true);
    await act(async () => requests[0]?.resolve());
    expect(setFlowers).toHaveBeenLastCalledWith('task', ['a'], false);
  });

  it('reverts and says why when the request fails', async () => {
    await pressToggle();
    await act(async () => requests[0]?.reject(new AppError('offline')));
    expect(getToggle()).not.toBeChecked();
    expect(mockShowSnackbar).toHaveBeenCalledWith(expect.stringContaining('You are offline'));
  });
});
