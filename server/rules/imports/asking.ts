import { type LabelledValue, type RowMend, UNUSED } from '@/shared/api/import-mends';
import { canBeAnsweredForAll, type DecisionTopic, type ImportChoices } from '@/shared/api/imports';
import { digestOf, squashed } from './cells';
import { type Findings, quoted } from './findings';

/** What HR has said earlier that a column or a value means. */
export interface Remembered {
  topic: string;
  key: string;
  value: string;
  headers: string[];
}

/** All that HR has said about a file, and the place for what they must be told. */
export interface Reading {
  choices: ImportChoices;
  findings: Findings;
  mends?: RowMend[];
  /** Oldest first. */
  remembered?: Remembered[];
}

interface Asked<Answer extends string> {
  topic: DecisionTopic;
  /** Without one, it is about the whole file. */
  row?: number;
  /** Tells apart questions of one topic that have no row. */
  key?: string;
  message: string;
  detail?: string;
  options: Record<Answer, string>;
  /** Taken until HR says otherwise. Without one, the import waits for an answer. */
  usual?: NoInfer<Answer>;
}

interface Unknown {
  topic: string;
  written: string;
  /** What its other spellings have in common, if that is more than their letters and digits. */
  gist?: string;
  row: number;
  column?: string;
}

interface Offer {
  message: string;
  options: LabelledValue[];
  /** Offered first, and not taken unless HR agrees. */
  likely?: string;
  /** Taken until HR says otherwise. */
  usual?: string;
  /** The file can be used while it has no match. */
  optional?: boolean;
}

export const AS_BLANK: LabelledValue = { value: UNUSED, label: 'Nothing: count it as blank' };

export const labelled = (labels: Record<string, string>) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

/** The ways of asking HR about a file. Each gives the answer, once there is one. */
export function asking({ choices: { answers }, findings, remembered = [] }: Reading) {
  const memory = new Map<string, string[]>();
  for (const { topic, key, value } of remembered) memory.set(topic + key, [...(memory.get(topic + key) ?? []), value]);

  function ask<Answer extends string>(asked: Asked<Answer>) {
    const { topic, row, key = row ? `${topic}-${row}` : topic, message, detail, options, usual } = asked;
    const answer = [answers[key], canBeAnsweredForAll(topic) ? answers[topic] : undefined, usual].find(
      (given): given is Answer => given !== undefined && Object.hasOwn(options, given),
    );
    findings.noteDecision({
      key,
      topic,
      row: row ?? null,
      message,
      detail: detail ?? null,
      options: labelled(options),
      answer: answer ?? null,
    });
    return answer;
  }

  /** Asks once for all the rows that have a value. An earlier match counts only if it is among the options. */
  function match({ topic, written, gist, row, column }: Unknown, offerFor: (earlier: string[]) => Offer) {
    const key = digestOf(gist || squashed(written) || written);
    const { value } = findings.noteMatch(topic + key, row, () => {
      const earlier = memory.get(topic + key) ?? [];
      const { message, options, likely = null, usual = null, optional } = offerFor(earlier);
      const [chosen, rival] = options.filter((option) => earlier.includes(option.value));
      const isRemembered = Boolean(chosen && !rival);
      const taken = isRemembered ? chosen!.value : usual;
      return {
        ...{ topic, key, row, message, options, likely },
        column: column ?? null,
        written: quoted(written),
        value: taken,
        remembered: isRemembered,
        waiting: !taken && !optional,
      };
    });
    return value ?? undefined;
  }

  return { ask, match };
}

export type Asking = ReturnType<typeof asking>;
