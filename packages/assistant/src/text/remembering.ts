/** A function that works out its answer for each key only once. */
export function remembering<Key, Answer>(answerFor: (key: Key) => Answer): (key: Key) => Answer {
  const answers = new Map<Key, Answer>();
  return (key) => {
    let answer = answers.get(key);
    if (answer === undefined) answers.set(key, (answer = answerFor(key)));
    return answer;
  };
}
