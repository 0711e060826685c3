import bank from '../../assets/stimuli/paragraph.json';
import { bundledTask, presentProse } from './bundled';
import type { TaskModule } from './TaskModule';

export const paragraph: TaskModule = { ...bundledTask(bank, presentProse), modes: ['auditory'] };
