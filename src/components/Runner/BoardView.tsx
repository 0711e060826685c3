import type { ReactNode } from 'react';

import { useRunner } from '../../contexts/services';
import { useClientSizes } from '../../hooks/useLayout';
import { useRunnerState } from '../../hooks/useRunnerState';
import { t } from '../../locales';
import type { BoardStep } from '../../types/material';
import { gridOf, squared } from '../../utils/grids';
import { TileGrid } from '../Stimulus/TileGrid';
import { Button } from '../UI/Button';
import { Bar } from './Bar';
import { Fitted } from './Fitted';
import { PlayingCard } from './PlayingCard';

export function BoardView({ step: { cards, shortSide, matched, open } }: { step: BoardStep }): ReactNode {
  const runner = useRunner();
  const armed = useRunnerState((state) => state.armed);
  const { gap } = useClientSizes();
  return (
    <>
      <Fitted>
        {(box) => {
          const columns = box.width > box.height ? cards.length / shortSide : shortSide;
          const grid = squared(gridOf(cards.length, columns, box, gap));
          return (
            <TileGrid grid={grid}>
              {cards.map((name, index) => (
                <PlayingCard
                  key={index}
                  index={index}
                  name={name}
                  side={grid.width}
                  isOpen={index === open}
                  isMatched={matched.includes(index)}
                />
              ))}
            </TileGrid>
          );
        }}
      </Fitted>
      <Bar edge="bottom">
        <Button
          icon="play-skip-forward-outline"
          label={t('runner.skip')}
          waiting={!armed}
          onPress={() => runner.score('skipped')}
        />
      </Bar>
    </>
  );
}
