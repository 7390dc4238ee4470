import { readJson, writeJson } from '../device/storage';
import { AppError } from '../domain/errors';
import { callFunction } from '../firebase/calls';
import { deleteAccount, clearDeletedAccount } from './accountService';
import { clearAccountWork } from './workService';

jest.mock('../firebase/calls', () => ({ callFunction: jest.fn() }));
jest.mock('./signOutService', () => ({ signOut: jest.fn() }));
jest.mock('./workService', () => ({ clearAccountWork: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('deletes the Publish drafts of a deleted account', async () => {
  await writeJson('publishDrafts/v1/user', [{ id: 'draft' }]);
  await deleteAccount('user');
  expect(await readJson('publishDrafts/v1/user')).toBeNull();
});

it('keeps queued work when the deletion request fails', async () => {
  jest.mocked(callFunction).mockRejectedValueOnce(new AppError('unreachable'));
  await expect(deleteAccount('user')).rejects.toThrow('unreachable');
  expect(clearAccountWork).not.toHaveBeenCalled();
});

it('deletes the queued work of an account that another device deleted', async () => {
  await clearDeletedAccount('user');
  expect(clearAccountWork).toHaveBeenCalledWith('user');
});
