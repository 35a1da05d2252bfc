import type { RuleConditions } from '@kkachi/contract/rule';
import { useFormik } from 'formik';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/shared/BackHeader';
import { LeaveGuard } from '@/components/shared/LeaveGuard';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { KeyboardPage } from '@/components/ui/KeyboardPage';
import { PageScroll } from '@/components/ui/Page';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { afterNextFrame } from '@/lib/after-next-frame';
import { readForm, toForm } from '@/lib/rules/rule-form';
import { useRulePreview } from '@/lib/rules/use-rule-preview';

import { AdviceNotice } from './AdviceNotice';
import { PreviewCard } from './PreviewCard';
import { RuleFields } from './RuleFields';
import { SaveBar } from './SaveBar';
import { useFieldScroll, type FieldRow } from './use-field-scroll';

interface EditorBodyProps {
  initial: RuleConditions;
  /** Words to offer as keywords. */
  suggestions?: string[];
  /** Why no rule can be saved just now. */
  refusal?: string;
  /** True once the rule is saved or deleted, when leaving needs no question. */
  isFinished: boolean;
  onSave: (conditions: RuleConditions) => void;
}

interface RuleEditorProps extends EditorBodyProps {
  title: string;
  headerActions?: ReactNode;
}

const ROWS: FieldRow[] = ['includeKeywords', 'excludeKeywords', 'minUpvotes', 'sourceBoardIds'];

export function RuleEditor({ title, headerActions, ...form }: RuleEditorProps): ReactNode {
  return (
    <KeyboardPage>
      <BackHeader title={title} actions={headerActions} />
      <AfterFirstFrame>
        <EditorBody {...form} />
      </AfterFirstFrame>
    </KeyboardPage>
  );
}

function EditorBody({ initial, suggestions, refusal, isFinished, onSave }: EditorBodyProps): ReactNode {
  const { t } = useTranslation();
  const scroll = useFieldScroll();
  const form = useFormik({
    initialValues: toForm(initial),
    validate: (values) => readForm(values).problems,
    // The fields show the problems of the reading below, which saves formik's second render per keystroke.
    validateOnChange: false,
    onSubmit: async (values) => {
      await afterNextFrame();
      onSave(readForm(values).conditions);
    },
  });
  const reading = useMemo(() => readForm(form.values), [form.values]);
  const { problems } = reading;
  const refused = ROWS.find((row) => problems[row] ?? (row === 'minUpvotes' && problems.minComments));
  // Typing never waits for the preview to be drawn.
  const live = useRulePreview(useDeferredValue(reading));

  function save(): void {
    if (refused) scroll.reveal(refused);
    void form.submitForm();
  }

  return (
    <>
      <PageScroll {...scroll.scrollProps}>
        <RuleFields form={form} problems={problems} live={live} scroll={scroll} suggestions={suggestions} />
        {live.advice && <AdviceNotice advice={live.advice} />}
        <SectionTitle title={t('rules.preview.title')} />
        <PreviewCard live={live} />
      </PageScroll>
      <SaveBar live={live} refusal={refusal} isSaving={form.isSubmitting && !refused} onSave={save} />
      <LeaveGuard hasChanges={form.dirty && !isFinished} />
    </>
  );
}
