import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';

import { useClientSizes } from '../../hooks/useLayout';
import type { Display } from '../../types/material';
import type { Size } from '../../utils/fit';
import { squareGrid, wordGrid } from '../../utils/grids';
import { FittedLines } from './FittedLines';
import { Picture } from './Picture';
import { ScenePicture } from './ScenePicture';
import { TileGrid } from './TileGrid';
import { WordTile } from './WordTile';

/** What is to be remembered stands larger than what is said about it. */
const EMPHASIS = 1.3;

function Body({ display, box }: { display: Exclude<Display, { kind: 'text' }>; box: Size }): ReactNode {
  const { gap, text } = useClientSizes();
  if (display.kind === 'scene') return <ScenePicture scene={display} box={box} />;
  if (display.kind === 'words') {
    const grid = wordGrid(display.items, box, { gap, target: 0, text: text * EMPHASIS });
    return (
      <TileGrid grid={grid}>
        {display.items.map((word) => (
          <WordTile key={word} text={word} grid={grid} />
        ))}
      </TileGrid>
    );
  }
  const grid = squareGrid(display.items.length, box, gap);
  return (
    <TileGrid grid={grid}>
      {display.items.map((name) => (
        <Picture key={name} name={name} side={grid.width} />
      ))}
    </TileGrid>
  );
}

/** What Present shows, fitted to the box. */
export const StimulusView = memo(function StimulusView({
  display,
  box,
}: {
  display: Display;
  box: Size;
}): ReactNode {
  const titleHeight = 2 * useClientSizes().text + 16;
  if (display.kind === 'text') {
    return (
      <FittedLines
        box={box}
        emphasis={EMPHASIS}
        lines={compact([display.title && { text: display.title, isQuiet: true }, { text: display.text }])}
      />
    );
  }
  return (
    <>
      <FittedLines
        box={{ width: box.width, height: titleHeight }}
        lines={[{ text: display.title, isQuiet: true }]}
      />
      <Body display={display} box={{ width: box.width, height: box.height - titleHeight }} />
    </>
  );
});
