/** Works each answer out once. A long log has few dates and people, each on thousands of rows. */
export function remembering<Input, Answer>(keyOf: (input: Input) => unknown, work: (input: Input) => Answer) {
  const answers = new Map<unknown, Answer>();
  return (input: Input) => {
    const key = keyOf(input);
    if (!answers.has(key)) answers.set(key, work(input));
    return answers.get(key) as Answer;
  };
}
