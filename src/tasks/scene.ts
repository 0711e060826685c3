import bank from '../../assets/stimuli/scene.json';
import { bundledTask } from './bundled';
import type { TaskModule } from './TaskModule';

export const scene: TaskModule = bundledTask(bank, ({ text, imageAsset = '', items = [], places = [] }) => ({
  display: { kind: 'scene', title: text, backdrop: imageAsset, items, places },
  lines: [],
}));
