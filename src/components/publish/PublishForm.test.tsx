import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildClass, buildReadAloudTask } from '../../../test/builders';
import { AppError } from '../../domain/errors';
import { createDraft } from '../../domain/publish/draft';
import { callFunction } from '../../firebase/calls';
import type { PublishSetup } from '../../hooks/usePublishSetup';
import { openDraftStore } from '../../services/draftStore';
import { UiProvider } from '../ui/UiProvider';
import { PublishForm } from './PublishForm';

const mockNavigation = {
  canGoBack: () => true,
  isFocused: () => true,
  goBack: jest.fn(),
  navigate: jest.fn(),
};

jest.mock('@react-navigation/native', () => ({
  useNavigation: () => mockNavigation,
  useIsFocused: () => true,
  useFocusEffect: jest.fn(),
  useRoute: () => ({}),
  useNavigationState: () => false,
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('../../firebase/calls', () => ({ callFunction: jest.fn() }));
jest.mock('../../hooks/useIsOnline', () => ({ useIsOnline: () => true }));
jest.mock('../library/LibraryPickerSheet', () => ({}));

const callFunctionMock = callFunction as jest.Mock;
const classes = [buildClass({ id: 'a' }), buildClass({ id: 'b', name: '三年级3班' })];

async function renderForm(userId = 'teacher', overrides: Partial<PublishSetup> = {}) {
  const setup: PublishSetup = {
    origin: { kind: 'blank' },
    requestedClassId: undefined,
    classes,
    batchTasks: null,
    initialDraft: createDraft(['a', 'b']),
    draftStore: await openDraftStore(userId),
    ...overrides,
  };
  render(<PublishForm title="Publish task" setup={setup} />, { wrapper: UiProvider });
  await screen.findByText('Publish task');
}

function typeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Text to read'), text);
}

function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
}

async function saveDraft(text: string) {
  await renderForm();
  typeText(text);
  screen.unmount();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  callFunctionMock.mockReset().mockResolvedValue({ pinyin: ['chūn'], alternatives: {} });
});

describe('PublishForm', () => {
  it('warns when a text cannot be read in five minutes', async () => {
    await renderForm();
    typeText('春天来了。'.repeat(200));

    expect(screen.getByText(/about 6 min to read/)).toBeOnTheScreen();
    expect(screen.getByText(/may not finish in time/)).toBeOnTheScreen();
  });

  it('names every invalid field instead of publishing', async () => {
    await renderForm('teacher', { initialDraft: createDraft([]) });
    typeText('春'.repeat(2001));
    pressText('Publish');

    expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one class.')).toBeOnTheScreen();
    expect(callFunction).not.toHaveBeenCalled();
  });

  it('publishes only to the class that it was opened for', async () => {
    await renderForm('teacher', { requestedClassId: 'b' });
    typeText('春');
    pressText('Publish');
    await screen.findByText('Published to 1 class');

    expect(callFunction).toHaveBeenLastCalledWith(
      'publishTasks',
      expect.objectContaining({ classIds: ['b'] }),
    );
  });

  it('says that the task may exist when the response is lost', async () => {
    callFunctionMock
      .mockResolvedValueOnce({ pinyin: ['chūn'], alternatives: {} })
      .mockRejectedValueOnce(new AppError('unreachable'));
    await renderForm();
    typeText('春');
    pressText('Publish');

    expect(await screen.findByText(/It may have gone through/)).toBeOnTheScreen();
  });

  it("does not show one account's draft to another", async () => {
    await saveDraft('春天来了');
    await renderForm('other-teacher');

    expect(screen.getByLabelText('Text to read')).toHaveDisplayValue('');
  });

  it('deletes the draft once it is published', async () => {
    await saveDraft('春');
    await renderForm();
    pressText('Publish');
    await screen.findByText('Published to 2 classes');

    expect((await openDraftStore('teacher')).findDraft({ kind: 'blank' })).toBeUndefined();
  });

  it('restores a discarded draft on Undo', async () => {
    await saveDraft('春天来了');
    await renderForm();
    pressText('Discard');
    expect(screen.getByLabelText('Text to read')).toHaveDisplayValue('');

    pressText('Undo');
    expect(screen.getByLabelText('Text to read')).toHaveDisplayValue('春天来了');
  });

  it('restores typed targets on Undo after a lesson replaced them', async () => {
    await renderForm();
    pressText('Handwriting');
    fireEvent.changeText(screen.getByLabelText('Target characters'), '春风');
    pressText('Textbook lesson');
    pressText('第2课 江南');
    pressText('Undo');

    expect(screen.getByLabelText('Target characters')).toHaveDisplayValue('春风');
  });

  it('names the class whose task could not be corrected', async () => {
    const batchTasks = classes.map(({ id }) => buildReadAloudTask({ id: `task-${id}`, classId: id }));
    callFunctionMock
      .mockResolvedValueOnce({ pinyin: ['chūn'], alternatives: {} })
      .mockResolvedValueOnce(null)
      .mockRejectedValueOnce(new AppError('task-has-work'));
    await renderForm('teacher', { origin: { kind: 'correction', taskId: 'task-a' }, batchTasks });
    typeText('春');
    pressText('Save changes');

    expect(
      await screen.findByText(/Not corrected for 三年级3班. A pupil has already sent work/),
    ).toBeOnTheScreen();
  });
});
