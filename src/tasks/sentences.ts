import bank from '../../assets/stimuli/sentences.json';
import { bundledTask, presentProse } from './bundled';
import type { TaskModule } from './TaskModule';

export const sentences: TaskModule = {
  ...bundledTask(bank, presentProse),
  modes: ['visual', 'auditory', 'both'],
};
