// The exchange algorithm (Kneser and Ney, 1993): each word moves to the class that most raises the
// likelihood of a class bigram model.

const ITERATION_COUNT = 8;

interface WordStatistics {
  count: number;
  wordClass: number;
  predecessors: WordStatistics[];
  successors: WordStatistics[];
}

function getEntropyTerm(count: number): number {
  return count > 0 ? count * Math.log(count) : 0;
}

function getGain(count: number, addition: number): number {
  return getEntropyTerm(count + addition) - getEntropyTerm(count);
}

function countClasses(words: WordStatistics[]): [wordClass: number, count: number][] {
  const counts = new Map<number, number>();
  for (const { wordClass } of words) counts.set(wordClass, (counts.get(wordClass) ?? 0) + 1);
  return [...counts];
}

/** Returns a class below `classCount` for each distinct word of the running text `words`. */
export function clusterWords(words: string[], classCount: number): Map<string, number> {
  const classSizes = new Float64Array(classCount);
  const bigramCounts = new Float64Array(classCount ** 2);
  const addCount = (counts: Float64Array, index: number, count: number) => {
    counts[index] = (counts[index] ?? 0) + count;
  };

  const statistics = new Map<string, WordStatistics>();
  let previous: WordStatistics | undefined;
  for (const text of words) {
    const word = statistics.get(text) ?? {
      count: 0,
      wordClass: 0,
      predecessors: [],
      successors: [],
    };
    statistics.set(text, word);
    word.count += 1;
    addCount(classSizes, 0, 1);
    if (previous && previous !== word) {
      word.predecessors.push(previous);
      previous.successors.push(word);
      addCount(bigramCounts, 0, 1);
    }
    previous = word;
  }

  const moveWord = (word: WordStatistics) => {
    const predecessorCounts = countClasses(word.predecessors);
    const successorCounts = countClasses(word.successors);
    const visitBigrams = (wordClass: number, visit: (index: number, count: number) => void) => {
      for (const [other, count] of predecessorCounts) visit(other * classCount + wordClass, count);
      for (const [other, count] of successorCounts) visit(wordClass * classCount + other, count);
    };
    const updateCounts = (sign: number) => {
      addCount(classSizes, word.wordClass, sign * word.count);
      visitBigrams(word.wordClass, (index, count) => addCount(bigramCounts, index, sign * count));
    };

    updateCounts(-1);
    const gains = classSizes.map((classSize, wordClass) => {
      let gain = -2 * getGain(classSize, word.count);
      visitBigrams(wordClass, (index, count) => (gain += getGain(bigramCounts[index] ?? 0, count)));
      return gain;
    });
    word.wordClass = gains.indexOf(Math.max(...gains));
    updateCounts(1);
  };

  const wordsByFrequency = [...statistics.values()].sort((a, b) => b.count - a.count);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    wordsByFrequency.forEach(moveWord);
  }
  return new Map([...statistics].map(([text, { wordClass }]) => [text, wordClass]));
}
