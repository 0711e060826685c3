import bank from '../../assets/stimuli/words.json';
import { bundledTask } from './bundled';
import type { TaskModule } from './TaskModule';

export const words: TaskModule = {
  ...bundledTask(bank, ({ text, items = [] }) => ({
    display: { kind: 'words', title: text, items },
    lines: [text, ...items],
  })),
  modes: ['visual', 'auditory', 'both'],
};
