import { type ReactNode, useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { WritePreview } from '@/components/effect/write-preview';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import type { HeadingProps } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { FormScreen } from './form-screen';
import type { useGuidedForm } from './use-guided-form';

export interface GuidedStep<Values extends FieldValues> {
  title: string;
  /** Those that must be right before the next step. */
  fields: Path<Values>[];
  content: ReactNode;
  /** What the review says of it. */
  summary: ReactNode;
}

interface Props<Values extends FieldValues> extends HeadingProps {
  flow: ReturnType<typeof useGuidedForm<Values>>;
  steps: GuidedStep<Values>[];
  submitLabel: string;
}

/** A form in steps that ends in a review, with its effect on pay. */
export function GuidedForm<Values extends FieldValues>({ flow, steps, submitLabel, ...heading }: Props<Values>) {
  const { form, look, setReviewing } = flow;
  const [current, setCurrent] = useState(0);
  const faulty = steps.findIndex(({ fields }) => fields.some((name) => name in form.formState.errors));
  if (faulty >= 0 && faulty < current) setCurrent(faulty);
  const step = steps[current];
  const total = steps.length + 1;

  function goTo(index: number) {
    setCurrent(index);
    setReviewing(index === steps.length);
  }
  async function goOn() {
    if (await form.trigger(step?.fields, { shouldFocus: true })) goTo(current + 1);
  }

  return (
    // Keyed, so that each step starts at the top, and a double press on Continue doesn't save.
    <FormScreen
      key={current}
      {...heading}
      form={step ? { ...form, submit: goOn } : form}
      submitLabel={step ? 'Continue' : submitLabel}
      submitIcon={step && 'arrow-forward'}
      otherActions={current > 0 && <Button kind="secondary" label="Previous" onPress={() => goTo(current - 1)} />}
    >
      <Stack gap={8}>
        <Text variant="strong">{`Step ${current + 1} of ${total}: ${step?.title ?? 'Review'}`}</Text>
        <ProgressBar label="Steps" done={current + 1} total={total} />
      </Stack>
      {steps.map(({ title, content }, index) => (
        // A field that left the screen would be saved as unfilled.
        <Stack key={title} gap={16} style={index !== current && { display: 'none' }}>
          {content}
        </Stack>
      ))}
      {!step && (
        <>
          {steps.map(({ title, summary }, index) => (
            <Card
              key={title}
              title={title}
              action={<Button kind="quiet" size="small" label="Change" onPress={() => goTo(index)} />}
            >
              {summary}
            </Card>
          ))}
          <Card title="Effect on pay">
            <WritePreview look={look} />
          </Card>
        </>
      )}
    </FormScreen>
  );
}
