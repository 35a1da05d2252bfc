import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type BlurEvent } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { enterKeywords, type KeywordEntry } from '@/lib/rules/keyword-entry';
import { describeProblem } from '@/lib/rules/rule-words';
import type { Tone } from '@/theme/palette';
import { themedStyles, useTheme } from '@/theme/use-theme';

interface KeywordFieldProps {
  label: string;
  keywords: readonly string[];
  onChange: (keywords: string[]) => void;
  limit: number;
  tone?: Tone;
  hint?: string;
  error?: string;
  /** The text that is not a chip yet, for a form that saves or previews it too. */
  onDraftChange?: (draft: string) => void;
  onFocus?: () => void;
}

/** Keywords as chips. Typed text is left alone until Enter or leaving the field, as Korean keyboards need. */
export function KeywordField({
  label,
  keywords,
  onChange,
  limit,
  tone,
  hint,
  error,
  onDraftChange,
  onFocus,
}: KeywordFieldProps): ReactNode {
  const { t } = useTranslation();
  const { crowded } = useTheme();
  const styles = useStyles();
  const [draft, setDraft] = useState('');
  const [problem, setProblem] = useState<KeywordEntry['problem']>(null);
  const [inputKey, setInputKey] = useState(0);

  const chips = useMemo(
    () =>
      keywords.map((keyword) => (
        <Chip
          key={keyword}
          label={keyword}
          aria-label={t('rules.removeKeyword', { keyword })}
          tone={tone}
          trailingIcon="close"
          onPress={() => {
            setProblem(null);
            onChange(keywords.filter((other) => other !== keyword));
          }}
        />
      )),
    [keywords, onChange, t, tone],
  );

  function edit(text: string, textProblem: KeywordEntry['problem'] = null): void {
    setDraft(text);
    setProblem(textProblem);
    onDraftChange?.(text);
  }

  function commit(text: string): void {
    const entry = enterKeywords(keywords, text, limit);
    if (entry.keywords.length !== keywords.length) onChange(entry.keywords);
    edit(entry.refused, entry.problem);
  }

  function submit(text: string): void {
    commit(text);
    // iOS's Korean keyboard would carry its last syllable into an emptied field, but not into a new one.
    if (Platform.OS === 'ios') setInputKey(inputKey + 1);
  }

  function leave({ nativeEvent }: BlurEvent): void {
    // In a browser a button takes the focus as it is pressed, and a new chip could move it from under the mouse.
    const next = (nativeEvent as { relatedTarget?: { tagName: string } | null }).relatedTarget;
    const canWait = onDraftChange && next && next.tagName !== 'INPUT';
    if (!canWait) commit(draft);
  }

  return (
    <Field label={label} hint={hint} error={problem ? describeProblem(problem, limit) : error}>
      {chips}
      <Input
        key={inputKey}
        autoFocus={inputKey > 0}
        aria-label={label}
        placeholder={t(crowded || keywords.length > 0 ? 'rules.addKeywordShort' : 'rules.addKeyword')}
        value={draft}
        onChangeText={(text) => edit(text)}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
        onFocus={onFocus}
        onBlur={leave}
        enterKeyHint="done"
        submitBehavior="submit"
        // react-native-web knows only this older name for the same thing.
        blurOnSubmit={false}
        style={styles.input}
      />
    </Field>
  );
}

const useStyles = themedStyles(({ type }) => ({
  input: { flexBasis: type('body').fontSize * 5, flexShrink: 1 },
}));
