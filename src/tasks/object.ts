import bank from '../../assets/stimuli/object.json';
import { bundledTask } from './bundled';
import type { TaskModule } from './TaskModule';

export const object: TaskModule = bundledTask(bank, ({ text, items = [] }) => ({
  display: { kind: 'pictures', title: text, items },
  lines: [],
}));
