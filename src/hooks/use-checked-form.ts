import { useFormik, type FormikErrors } from 'formik';
import { useState } from 'react';
import type { z } from 'zod';

import type { ProblemCode } from '@/api/problem';
import { describeIssue } from '@/i18n/describe-issue';
import { useTexts } from '@/i18n/use-texts';

import { bringErrorsIntoView } from './use-error-in-view';
import type { ShownProblem } from './use-problem';
import { useTask } from './use-task';

export interface FieldBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

interface CheckedForm<Values> {
  values: Values;
  busy: boolean;
  problem: ProblemCode | null;
  /** Something was typed that has not been submitted. */
  unsaved: boolean;

  field: (name: keyof Values & string) => FieldBinding;
  submit: () => void;
  /** For the button that submits it. */
  button: { busy: boolean; problem: ProblemCode | null; onPress: () => void };
}

interface FormOptions<Values, Input> {
  initialValues: Values;
  /** Built from the domain's schemas, so that the form and the server hold the same rules. */
  schema: z.ZodType<Input>;
  /** Something outside the fields, such as a recording, would be lost too. */
  changedElsewhere?: boolean;
  /** The sender that `onSubmit` uses, whose problem the form then shows and clears as its own. */
  command?: ShownProblem;
  /** Resolving with false means that nothing was saved, and the form stays open. */
  onSubmit: (input: Input) => Promise<unknown>;
}

export function useCheckedForm<Values extends Record<string, string>, Input>({
  initialValues,
  schema,
  changedElsewhere = false,
  command,
  onSubmit,
}: FormOptions<Values, Input>): CheckedForm<Values> {
  const t = useTexts();
  const task = useTask();
  const [submitted, setSubmitted] = useState(false);
  const formik = useFormik({
    initialValues,
    validate(values) {
      const issues = schema.safeParse(values).error?.issues ?? [];
      return Object.fromEntries(
        issues.reverse().map((issue) => [String(issue.path[0]), describeIssue(issue, t)]),
      ) as FormikErrors<Values>;
    },
    onSubmit: (values) =>
      task.run(async () => setSubmitted((await onSubmit(schema.parse(values))) !== false)),
  });

  const submit = (): void => void formik.submitForm().then(bringErrorsIntoView);
  const problem = task.problem ?? command?.problem ?? null;

  return {
    values: formik.values,
    busy: task.busy,
    problem,
    unsaved: (formik.dirty || changedElsewhere) && !task.busy && !submitted,
    submit,
    button: { busy: task.busy, problem, onPress: submit },
    field: (name) => ({
      value: formik.values[name] ?? '',
      error: formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined,
      onChangeText(text) {
        task.clearProblem();
        command?.clearProblem();
        void formik.setFieldValue(name, text);
      },
    }),
  };
}
