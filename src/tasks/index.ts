import type { TaskType } from '../types/session';
import { cardPair } from './cardPair';
import { object } from './object';
import { paragraph } from './paragraph';
import { personal } from './personal';
import { recent } from './recent';
import { scene } from './scene';
import { sentences } from './sentences';
import type { TaskModule } from './TaskModule';
import { words } from './words';

export const TASKS: Record<TaskType, TaskModule> = {
  scene,
  object,
  words,
  sentences,
  paragraph,
  personal,
  recent,
  cardPair,
};
