import { fireEvent, render, screen, within } from '@testing-library/react-native';

import { buildReadAloudTask } from '../../../test/builders';
import { buildEntry } from '../../../test/handwritingBuilders';
import type { HandwritingTask } from '../../domain/entities';
import { ClassHandwriting } from './ClassHandwriting';
import { HandwritingReport } from './HandwritingReport';

jest.mock('../../hooks/useStrokeOutlines', () => ({ useStrokeOutlines: () => ({}) }));
jest.mock('../../hooks/useMediaUrl', () => ({
  useMediaUrl: () => ({ status: 'loading' }),
  useRenewedMediaUrl: () => ({ status: 'loading' }),
}));
jest.mock('../../hooks/useReducedMotion', () => ({ useReducedMotion: () => true }));

describe('HandwritingReport', () => {
  it.each([
    ['Best written', '春, score 92'],
    ['To practise', '眠, score 61'],
    ['Illegible characters', '不, illegible'],
  ])('lists under "%s" the tile "%s"', async (group, name) => {
    render(<HandwritingReport {...buildEntry('a', [92, 61, null])} />);
    expect(within(await screen.findByLabelText(group)).getByRole('button', { name })).toBeOnTheScreen();
  });

  it('warns about a page that looks printed', async () => {
    render(<HandwritingReport {...buildEntry('a', [100], true)} />);
    expect(await screen.findByText('This page looks printed')).toBeOnTheScreen();
  });
});

describe('ClassHandwriting', () => {
  const task: HandwritingTask = { ...buildReadAloudTask(), type: 'handwriting', targetChars: '春眠不' };
  const props = { task, onOpenReport: jest.fn(), onFollowUp: jest.fn() };
  const firstEntry = buildEntry('a', [80, 60, 95]);

  it('keeps its character when a new result changes the ranking', async () => {
    render(<ClassHandwriting {...props} entries={[firstEntry]} />);
    screen.rerender(<ClassHandwriting {...props} entries={[firstEntry, buildEntry('b', [null, 90, 95])]} />);
    expect(await screen.findByText("Everyone's 眠")).toBeOnTheScreen();
  });

  it('passes the hardest characters to the follow-up task', async () => {
    render(<ClassHandwriting {...props} entries={[firstEntry]} />);
    fireEvent.press(await screen.findByRole('button', { name: 'Set a follow-up task' }));
    expect(props.onFollowUp).toHaveBeenCalledWith('眠春');
  });
});
