/** Keeps each answer, since zone arithmetic and date patterns are too slow to redo in long lists. */
export function remembered(work: (key: string) => string): (key: string) => string {
  const answers = new Map<string, string>();
  return (key) => {
    const answer = answers.get(key) ?? work(key);
    answers.set(key, answer);
    return answer;
  };
}
