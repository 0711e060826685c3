import type { TaskType } from '../types/session';

/** Each task's icon, and the colour of its line in the chart. */
export const TASK_LOOKS = {
  scene: { icon: 'image-outline', color: '#1C6E5C' },
  object: { icon: 'cube-outline', color: '#0B5CC4' },
  words: { icon: 'list-outline', color: '#A34E00' },
  sentences: { icon: 'text-outline', color: '#6B3FB0' },
  paragraph: { icon: 'ear-outline', color: '#A8275F' },
  personal: { icon: 'person-outline', color: '#0A6C87' },
  recent: { icon: 'calendar-outline', color: '#5C6B12' },
  cardPair: { icon: 'grid-outline', color: '#495057' },
} as const satisfies Record<TaskType, { icon: string; color: string }>;
