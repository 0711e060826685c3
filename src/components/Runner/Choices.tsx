import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, radius, stroke } from '../../constants/theme';
import { useRunner } from '../../contexts/services';
import { useClientSizes } from '../../hooks/useLayout';
import { useRunnerState } from '../../hooks/useRunnerState';
import type { QuestionStep } from '../../types/material';
import type { Size } from '../../utils/fit';
import { squareGrid, wordGrid } from '../../utils/grids';
import { Picture } from '../Stimulus/Picture';
import { TileGrid } from '../Stimulus/TileGrid';
import { WordTile } from '../Stimulus/WordTile';
import { Icon } from '../UI/Icon';
import { Text } from '../UI/Text';
import { Touchable } from '../UI/Touchable';

function Choice({
  choice,
  isNumbered,
  children,
}: {
  choice: string;
  isNumbered: boolean;
  children: ReactNode;
}): ReactNode {
  const runner = useRunner();
  const armed = useRunnerState((state) => state.armed);
  const place = useRunnerState(({ draft }) => draft.selection.indexOf(choice) + 1);
  return (
    <Touchable
      role="checkbox"
      aria-checked={place > 0}
      label={choice}
      testID="choice"
      waiting={!armed}
      onPress={() => runner.select(choice)}
    >
      {children}
      <View style={[styles.outline, place > 0 && styles.selected]} />
      {place > 0 && (
        <View style={styles.mark}>
          {isNumbered ? (
            <Text variant="strong" size={20} tone="onPrimary">
              {place}
            </Text>
          ) : (
            <Icon name="checkmark" tone="onPrimary" />
          )}
        </View>
      )}
    </Touchable>
  );
}

export function Choices({
  step,
  choices,
  box,
}: {
  step: QuestionStep;
  choices: string[];
  box: Size;
}): ReactNode {
  const sizes = useClientSizes();
  const words = step.question.pictured ? null : wordGrid(choices, box, sizes);
  const grid = words ?? squareGrid(choices.length, box, sizes.gap);
  return (
    <TileGrid grid={grid}>
      {choices.map((choice, index) => (
        // Keyed by place, so that an item's next question refills the tiles instead of mounting new ones.
        <Choice key={index} choice={choice} isNumbered={step.order !== 'any'}>
          {words ? <WordTile text={choice} grid={words} /> : <Picture name={choice} side={grid.width} />}
        </Choice>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    borderWidth: stroke.card,
    borderColor: color.fieldBorder,
  },
  selected: { borderWidth: 2 * stroke.selected, borderColor: color.text },
  mark: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.text,
  },
});
