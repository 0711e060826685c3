import objects from '../../../assets/stimuli/object.json';
import paragraphs from '../../../assets/stimuli/paragraph.json';
import words from '../../../assets/stimuli/words.json';

interface List {
  title: string;
  answer: string[];
  wrong: string[];
  hint: string;
}

function listOf({ text, questions }: (typeof objects | typeof words)[number]): List {
  const { answer, choices, hint } = questions[0]!;
  return { title: text, answer, hint, wrong: choices.filter((choice) => !answer.includes(choice)) };
}

/** What level 1 opens with when Randomize is off. */
export const FIRST = {
  objects: listOf(objects[0]!),
  words: listOf(words[0]!),
  paragraph: paragraphs[0]!.text,
};
