import './nativeModules';

import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, Platform } from 'react-native';

import '../../index';
import { openMemoryDatabase } from '../support/sqlite';
import { disk } from '../unit/documents/fakeFileSystem';
import { createAudioPlayer } from '../unit/sound/fakeExpoAudio';
import { engine } from '../unit/sound/fakeExpoSpeech';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.useFakeTimers();

/** A browser shows text that stands outside <Text>. A device does not. */
const strayText = (node) =>
  /Text|TSpan/.test(node.type)
    ? []
    : (node.children ?? []).flatMap((child) => (typeof child === 'string' ? child : strayText(child)));

/** Lets time pass, in which the device lays out what is new and its voice finishes what it was given. */
async function pass(ms) {
  for (let passed = 0; passed < ms; passed += 250) {
    await act(() => jest.advanceTimersByTimeAsync(250));
    for (const box of screen.queryAllByTestId('stage-box', { includeHiddenElements: true })) {
      if (box.children.length === 0)
        fireEvent(box, 'layout', { nativeEvent: { layout: { width: 1100, height: 600 } } });
    }
    act(() => engine.queue.shift()?.onDone());
  }
}

async function press(...controls) {
  for (const control of controls) {
    fireEvent.press(screen.queryByTestId(control) ?? screen.getByRole('button', { name: control }));
    await pass(500);
    expect(strayText(screen.toJSON())).toEqual([]);
  }
}

it('runs a session on the production entry, from a new client to a shared report', async () => {
  const complaints = jest.spyOn(console, 'error');
  const [[Root]] = registerRootComponent.mock.calls;
  // Compiling SQLite takes real time, which the fake timers do not wait for.
  await openMemoryDatabase();
  render(<Root />);
  await pass(1000);

  await press('Add client');
  fireEvent.changeText(screen.getByLabelText('First name'), 'Zoë');
  await press('Pick the year');
  act(() => screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, new Date(1948, 5)));
  if (Platform.OS === 'ios') await press('Choose');
  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1948');
  await press(
    'Save',
    'Start session',
    'task-words',
    'mode-words-auditory',
    'task-scene',
    'task-cardPair',
    'noise-cafe',
  );
  screen.getAllByLabelText('Items').forEach((count) => fireEvent.changeText(count, '5'));
  await press('Start', 'Begin');

  for (const score of ['Correct', 'Correct', 'Correct', 'Incorrect', 'Skip']) {
    await pass(10_500);
    expect(createAudioPlayer.mock.results[0].value.heard).toBe(0.3);
    await press(score);
  }
  // Each item: the list's purpose, its two words and the question.
  expect(engine.requests).toHaveLength(5 * 4);

  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await pass(250);
    expect(screen.getByText('End this session?')).toBeOnTheScreen();
    await press('Cancel');
  }

  await press('Begin');
  for (let item = 0; item < 5; item++) {
    await pass(9000);
    await press('Correct');
  }
  await press('Begin', 'card-0', 'Skip', 'View report');
  expect(screen.getByTestId('report-words')).toHaveTextContent(/75%.*Auditory/);
  expect(createAudioPlayer.mock.results[0].value.released).toBe(true);

  await press('E-mail', 'Done');
  expect(disk.get(shareAsync.mock.calls[0][0])).toContain('<h1>Zoë</h1>');
  expect(screen.getByTestId('session-row')).toHaveTextContent(/89%/);
  expect(complaints).not.toHaveBeenCalled();
}, 180_000);
