import { chunk, uniq } from 'es-toolkit';

import bank from '../../assets/stimuli/cardPair.json';
import type { Move } from '../types/log';
import type { BoardStep, Flip, Run } from '../types/material';
import type { Level } from '../types/stimulus';
import { seededRandom, shuffled } from '../utils/random';
import { bundledTask } from './bundled';
import type { TaskModule } from './TaskModule';

const GRIDS: Record<Level, [short: number, long: number]> = {
  1: [2, 2],
  2: [2, 3],
  3: [3, 4],
  4: [4, 4],
  5: [4, 5],
};
const MS_PER_CARD = 10_000;

function boardAt({ items, options }: Run, item: number, moves: Move[]): BoardStep | null {
  const board = items[item];
  if (!board?.cards) return null;

  const { cards } = board;
  const seen = moves.flatMap((move) => (move.item === item && move.card !== undefined ? [move.card] : []));
  const isPair = ([first, second]: number[]): boolean =>
    first !== undefined && second !== undefined && first !== second && cards[first] === cards[second];
  const matched = chunk(seen, 2).filter(isPair).flat();
  const open = seen.length % 2 === 1 ? (seen.at(-1) ?? null) : null;
  const pairsLeft = uniq(cards.filter((_, card) => !matched.includes(card)));

  function flip(card: number): Flip | null {
    if (cards[card] === undefined || card === open || matched.includes(card)) return null;
    if (open === null) return { endsTurn: false, outcome: null, lingers: false };

    const name = cards[open] ?? '';
    if (isPair([open, card]))
      return { endsTurn: true, outcome: { result: 'correct', card: name }, lingers: pairsLeft.length === 1 };
    // A miss is an error of memory only if the partner was there to be remembered.
    const partnerSeen = seen.some((other) => isPair([open, other]));
    return {
      endsTurn: true,
      outcome: partnerSeen ? { result: 'incorrect', card: name } : null,
      lingers: true,
    };
  }

  return {
    kind: 'board',
    item,
    itemRef: board.ref,
    title: board.display.title ?? '',
    cards,
    shortSide: GRIDS[options.level][0],
    matched,
    open,
    pairsLeft,
    flip,
  };
}

export const cardPair: TaskModule = {
  ...bundledTask(bank, ({ id, text, items = [] }) => ({
    display: { kind: 'pictures', title: text, items },
    lines: [],
    // Seeded by the id, so that with randomize off a board is always laid out alike.
    cards: shuffled([...items, ...items], seededRandom(Number(id.replace(/\D/g, '')))),
  })),
  unit: 'board',
  offers: () => ['level', 'strategy', 'startItem'],
  nextStep(run, moves) {
    const last = moves.at(-1);
    const board = boardAt(run, last?.item ?? 0, moves);
    const skipped = last !== undefined && last.card === undefined;
    return board && (skipped || board.pairsLeft.length === 0) ? boardAt(run, board.item + 1, moves) : board;
  },
  estimateMs: ({ level, itemCount }) => itemCount * GRIDS[level][0] * GRIDS[level][1] * MS_PER_CARD,
};
