/** Keeps a pure function's every answer, so it suits only inputs that are few, such as dates. */
export function remembered<Input, Answer>(work: (input: Input) => Answer): (input: Input) => Answer {
  const answers = new Map<Input, Answer>();
  return (input) => {
    let answer = answers.get(input);
    if (answer === undefined) answers.set(input, (answer = work(input)));
    return answer;
  };
}
